import { buildLayout } from '../../test/builders/layout';
import { pressButton } from '../support/fixtures';
import { bindPageScreenshot, defineScreenshot, setAccessStatus, setFaultModes } from '../support/screenshots';

const defineCalendarScreenshot = bindPageScreenshot('Calendar');

defineCalendarScreenshot('calendar-agenda');
defineCalendarScreenshot('calendar-empty', { scenario: 'empty' });
defineCalendarScreenshot('calendar-denied', { scenario: 'denied' });
defineCalendarScreenshot('calendar-failed', {}, async (page) => {
  await setFaultModes(page, { calendar: 'failing', reminders: 'failing' });
  await setAccessStatus(page, 'calendar', 'granted');
});
for (const name of ['Week', 'Month']) {
  const openTab = (page) => page.getByRole('tab', { name }).click();
  defineCalendarScreenshot(`calendar-${name.toLowerCase()}`, {}, openTab);
  defineCalendarScreenshot(`calendar-${name.toLowerCase()}-full`, { scenario: 'large-household' }, openTab);
}
defineCalendarScreenshot('calendar-collections', {}, (page) => pressButton(page, 'Calendars and lists'));
defineCalendarScreenshot('calendar-event', {}, (page) => pressButton(page, /^Dentist/));
defineCalendarScreenshot('calendar-event-form', {}, async (page) => {
  await pressButton(page, /^Dentist/);
  await pressButton(page, 'Edit in Mum');
});
defineScreenshot(
  'calendar-reminder-form',
  { records: { widgets: buildLayout(['reminders', 0, 0, 4, 3]) } },
  (page) => pressButton(page, 'Edit Water the plants'),
);
