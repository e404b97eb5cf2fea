// Writes the alarm sounds to assets/sounds. Run with `node scripts/synthesizeSounds.js`.
const { Buffer } = require('node:buffer');
const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/sounds');
const SAMPLE_RATE = 8000;
// iOS replaces a notification sound of 30 s or more with its default.
const DURATION_SEC = 28;
const ATTACK_SEC = 0.006;
const PEAK_AMPLITUDE = 0.92 * 0x7fff;

// `steps` are MIDI note numbers or rests, evenly spaced. `partials` are pairs of frequency ratio and gain.
const SOUNDS = {
  daybreak: {
    phraseSec: 4,
    steps: [72, 76, 79, 83, 86, null, 84, null, 79, 81, 84, 88, null, null, null, null],
    partials: [
      [1, 1],
      [2, 0.3],
      [3, 0.1],
    ],
    decayRate: 3,
  },
  marimba: {
    phraseSec: 2,
    steps: [74, 81, 78, 81, 86, null, 83, 81, 86, null, null, null],
    partials: [
      [1, 1],
      [3.93, 0.25],
    ],
    decayRate: 9,
  },
  bells: {
    phraseSec: 4,
    steps: [81, 76, 83, 78, 85, null, null, null],
    partials: [
      [0.5, 0.3],
      [1, 1],
      [2.01, 0.5],
      [2.76, 0.3],
    ],
    decayRate: 2,
  },
  pulse: {
    phraseSec: 2,
    steps: [88, 88, 93, null, 88, 88, 93, null, null, null, null, null],
    partials: [
      [1, 1],
      [2, 0.2],
    ],
    decayRate: 16,
  },
};

/** Each note's decay wraps around to the start of the phrase, so that the phrase loops without a click. */
function synthesizePhrase({ phraseSec, steps, partials, decayRate }) {
  const samples = new Float64Array(phraseSec * SAMPLE_RATE);
  steps.forEach((note, stepIndex) => {
    if (note === null) return;
    const startIndex = Math.round((stepIndex / steps.length) * samples.length);
    for (const [ratio, gain] of partials) {
      const frequency = 440 * 2 ** ((note - 69) / 12) * ratio;
      if (frequency >= SAMPLE_RATE / 2) continue;
      for (let index = 0; index < samples.length; index += 1) {
        const timeSec = index / SAMPLE_RATE;
        const envelope = Math.min(1, timeSec / ATTACK_SEC) * Math.exp(-decayRate * timeSec);
        samples[(startIndex + index) % samples.length] +=
          gain * envelope * Math.sin(2 * Math.PI * frequency * timeSec);
      }
    }
  });
  return samples;
}

/** Returns a mono 16-bit PCM file that repeats `phrase` for DURATION_SEC. */
function encodeWave(phrase) {
  const peak = phrase.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  const data = Buffer.alloc(DURATION_SEC * SAMPLE_RATE * 2);
  for (let index = 0; index < data.length / 2; index += 1)
    data.writeInt16LE(Math.round((phrase[index % phrase.length] / peak) * PEAK_AMPLITUDE), index * 2);

  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + data.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * 2, 28); // Bytes per second
  header.writeUInt16LE(2, 32); // Bytes per frame
  header.writeUInt16LE(16, 34); // Bits per sample
  header.write('data', 36);
  header.writeUInt32LE(data.length, 40);
  return Buffer.concat([header, data]);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const [name, sound] of Object.entries(SOUNDS))
  writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.wav`), encodeWave(synthesizePhrase(sound)));
