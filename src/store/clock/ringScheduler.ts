import { SOUND_SOURCES } from './soundSources';
import { advanceAlarm } from '../../lib/clock/alarmTransitions';
import { getNextTransitionTime, listRingingAlerts } from '../../lib/clock/alerts';
import type { SoundId } from '../../lib/clock/identifiers';
import { advanceTimer } from '../../lib/clock/timer';
import { SECOND_MS } from '../../lib/time/durations';
import type { Services } from '../../services/Services';
import type { AppState } from '../appState';
import type { RecordStore } from '../persistence/recordStore';

const VOLUME_RAMP_MS = 30 * SECOND_MS;

/** Writes to `store` only if a record changes. */
function advanceRecords<Item>(store: RecordStore<Item>, advanceRecord: (record: Item) => Item): void {
  const records = store.getRecords();
  const nextRecords = records.map(advanceRecord);
  if (nextRecords.some((record, index) => record !== records[index])) store.updateRecords(() => nextRecords);
}

/** Rings alarms and timers on time, independently of notifications, until the returned function is called. */
export function startRingScheduler(
  { audio, lifecycle }: Services,
  { stores, session }: AppState,
): () => void {
  let isAdvancing = false;
  let cancelWait: (() => void) | null = null;
  let playback: { soundId: SoundId; stopSound: () => void } | undefined;

  function setPlayingSound(soundId: SoundId | undefined): void {
    if (playback?.soundId === soundId) return;
    playback?.stopSound();
    playback = soundId && {
      soundId,
      stopSound: audio.playSound({
        source: SOUND_SOURCES[soundId],
        isLooping: true,
        rampDurationMs: VOLUME_RAMP_MS,
      }),
    };
  }

  /** The minute tick corrects the timeout after a change of the system clock or the time zone. */
  function waitUntil(time: Date): () => void {
    const timeoutId = setTimeout(advanceState, time.getTime() - Date.now());
    const unsubscribe = session.ticker.subscribe('minute', advanceState);
    return () => {
      clearTimeout(timeoutId);
      unsubscribe();
    };
  }

  function advanceState(): void {
    if (isAdvancing) return;
    const now = new Date();
    isAdvancing = true;
    advanceRecords(stores.alarms, (alarm) => advanceAlarm(alarm, now));
    advanceRecords(stores.timers, (timer) => advanceTimer(timer, now));
    isAdvancing = false;

    const records = { alarms: stores.alarms.getRecords(), timers: stores.timers.getRecords() };
    setPlayingSound(
      lifecycle.getState() === 'background' ? undefined : listRingingAlerts(records)[0]?.soundId,
    );
    const transitionTime = getNextTransitionTime(records, now);
    cancelWait?.();
    cancelWait = transitionTime && waitUntil(transitionTime);
  }

  const subscriptions = [stores.alarms.state, stores.timers.state, lifecycle].map((source) =>
    source.subscribe(advanceState),
  );
  advanceState();
  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    cancelWait?.();
    setPlayingSound(undefined);
  };
}
