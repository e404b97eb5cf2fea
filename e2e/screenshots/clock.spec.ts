import { CLOCK_FACE_IDS } from '../../src/lib/clock/identifiers';
import { buildAlarm, buildTimer, buildTimers } from '../../test/builders/clock';
import { buildLayout } from '../../test/builders/layout';
import { buildScreenSettings } from '../../test/builders/settings';
import { openPage, pressButton } from '../support/fixtures';
import { defineScreenshot, isPhoneViewport } from '../support/screenshots';

const timers = [
  buildTimer('Eggs', 252, { durationSec: 420 }),
  buildTimer('Bread', 1920, { durationSec: 2400, state: 'paused', endsAt: null }),
];
const ringingAlarm = buildAlarm({ snoozedUntil: '2027-04-09T06:41:00.000Z' });
const missedAlarm = buildAlarm({ snoozedUntil: '2027-04-09T05:09:00.000Z' });
const stopwatch = [{ startedAt: null, elapsedMs: 263_480, laps: [62_310, 58_920, 66_040, 61_500] }];
const clockWidgets = buildLayout(
  ['clock', 0, 0, 4, 3],
  ['clock', 4, 0, 2, 1],
  ['clock', 4, 1, 2, 2],
  ['clock', 6, 0, 6, 1],
  ['clock', 0, 3, 2, 4],
  ['clock', 4, 3, 8, 5],
);

function defineTabScreenshot(name, tabName, options = {}, prepareTab = async () => {}) {
  defineScreenshot(`clock-${name}`, options, async (page) => {
    await openPage(page, 'Clock');
    await page.getByRole('tab', { name: tabName, exact: true }).click();
    await prepareTab(page);
  });
}

defineTabScreenshot('faces', 'Faces');
defineTabScreenshot('world', 'World');
defineTabScreenshot('stopwatch', 'Stopwatch', { records: { stopwatch } });
defineTabScreenshot('timers', 'Timers', { records: { timers } });
defineTabScreenshot('timers-full', 'Timers', { scenario: 'denied', records: { timers: buildTimers(10) } });
defineTabScreenshot('timers-new', 'Timers', {}, async (page) => {
  if (isPhoneViewport(page)) await pressButton(page, 'New timer');
});
defineTabScreenshot('alarms', 'Alarms');
defineTabScreenshot('alarms-empty', 'Alarms', { scenario: 'empty' });
defineTabScreenshot('alarm-form', 'Alarms', {}, (page) => pressButton(page, /^Edit Wake up/));
defineScreenshot('clock-timer-sheet', { records: { timers } }, (page) => pressButton(page, /^Show timers/));
defineScreenshot('clock-ringing', { records: { alarms: [ringingAlarm] } });
defineScreenshot('clock-ringing-several', {
  records: {
    alarms: [ringingAlarm],
    timers: [buildTimer('Roast potatoes and parsnips', 0, { durationSec: 60 })],
  },
});
defineScreenshot('clock-missed', { records: { alarms: [missedAlarm] } });
for (const clockFaceId of CLOCK_FACE_IDS) {
  defineScreenshot(`clock-face-${clockFaceId}`, {
    records: { widgets: clockWidgets, screenSettings: [buildScreenSettings({ clockFaceId })] },
  });
}
