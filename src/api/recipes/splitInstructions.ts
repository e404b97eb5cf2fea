import { assembleSteps } from './assembleSteps';
import { convertToPlainText, hasWords } from './plainText';
import { MEASURE_UNIT } from '../../lib/recipes/quantities';

const MIN_WRAPPED_LINE_LENGTH = 80;
const MAX_HEADING_LENGTH = 45;

const STEP_MARKER = /^(?:step ?\d{1,2}\b ?[-–—:.)]?|\d{1,2}(?:\.\)|[.):](?!\d)|$)|[*•]+|[-–] ) ?/i;
const INLINE_STEP_MARKER = /(?<=[.!?]) (?=(?:step ?(\d{1,2})\b|(\d{1,2})[.)] ))/gi;
const UNPUNCTUATED_MARKER = /^\d{1,2} (?:[-–] )?(?=[A-Z])/;
const LEADING_MEASURE = new RegExp(`^\\d+ ${MEASURE_UNIT}`, 'i');
const SENTENCE_END = /[.!?][)"”’]?$/;
const INCOMPLETE_END = /(?:,|\b(?:and|or|the|an?|of|to|with|for|until|at))$/;
const HEADING_WORDING = /^(?:for the|to make|instructions)\b|\binstructions$/i;

interface Line {
  text: string;
  /** Whether a number or bullet marked the line as the start of a step. */
  isMarked: boolean;
}

/** Splits "1. Mix. 2. Bake." at each number that continues the sequence. */
function splitInlineSteps(line: string): string[] {
  let stepNumber = Number(/^(?:step ?)?(\d{1,2})\b/i.exec(line)?.[1]);
  return line
    .replace(INLINE_STEP_MARKER, (space, labelledNumber?: string, bareNumber?: string) => {
      if (Number(labelledNumber ?? bareNumber) !== stepNumber + 1) return space;
      stepNumber += 1;
      return '\n';
    })
    .split('\n');
}

/** Returns the lines such as "1 Sear the beef", if they count up from 1. Other leading numbers are quantities. */
function findUnpunctuatedSequence(texts: string[]): Set<string> {
  const candidates = texts.filter((text) => UNPUNCTUATED_MARKER.test(text) && !LEADING_MEASURE.test(text));
  const isSequence =
    candidates.length > 1 && candidates.every((text, index) => parseInt(text, 10) === index + 1);
  return new Set(isSequence ? candidates : []);
}

function continuesSentence(previousText: string, text: string): boolean {
  const ending = previousText.slice(-10);
  if (!hasWords(text) || INCOMPLETE_END.test(ending)) return true;
  return (
    previousText.length >= MIN_WRAPPED_LINE_LENGTH && !SENTENCE_END.test(ending) && /^[a-z\d]/.test(text)
  );
}

/** Removes step markers and rejoins wrapped sentences. */
function readLines(instructions: string): Line[] {
  const texts = instructions
    .split(/[\r\n\u2028\u2029]+|<br ?\/?>/i)
    .map(convertToPlainText)
    .flatMap(splitInlineSteps);
  const numberedTexts = findUnpunctuatedSequence(texts);
  const lines: Line[] = [];
  let isMarked = false;
  for (const markedText of texts) {
    const text = markedText.replace(numberedTexts.has(markedText) ? UNPUNCTUATED_MARKER : STEP_MARKER, '');
    if (text !== markedText) isMarked = true;
    if (!hasWords(text) && !/\d/.test(text)) continue;
    const previous = lines.at(-1);
    if (previous && !isMarked && continuesSentence(previous.text, text)) previous.text += ` ${text}`;
    else lines.push({ text, isMarked });
    isMarked = false;
  }
  return lines;
}

/** Where the author ends sentences with full stops, a short line without one is a heading. */
function isHeadingLine({ text, isMarked }: Line, nextLine: Line, usesFullStops: boolean): boolean {
  if (text.endsWith(':')) return true;
  if (text.length > MAX_HEADING_LENGTH || SENTENCE_END.test(text) || /\d/.test(text)) return false;
  if (text === text.toUpperCase() || HEADING_WORDING.test(text)) return true;
  return usesFullStops && !/^\d/.test(nextLine.text) && !(isMarked && nextLine.isMarked);
}

/** Splits free-text instructions into steps. */
export function splitInstructions(instructions: string): string[] {
  const lines = readLines(instructions);
  const usesFullStops = lines.filter(({ text }) => SENTENCE_END.test(text)).length >= lines.length / 2;
  return assembleSteps(
    lines.map((line, index) => {
      const nextLine = lines[index + 1];
      return {
        text: line.text,
        isHeading: nextLine !== undefined && isHeadingLine(line, nextLine, usesFullStops),
      };
    }),
  );
}
