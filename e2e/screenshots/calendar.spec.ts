import { buildLayout } from '../../test/builders/layout';
import { openPage, pressButton } from '../support/fixtures';
import { defineScreenshot } from '../support/screenshots';

function defineCalendarScreenshot(name, options = {}, prepareScreen = async () => {}) {
  defineScreenshot(`calendar-${name}`, options, async (page) => {
    await openPage(page, 'Calendar');
    await prepareScreen(page);
  });
}

defineCalendarScreenshot('agenda');
defineCalendarScreenshot('empty', { scenario: 'empty' });
defineCalendarScreenshot('denied', { scenario: 'denied' });
defineCalendarScreenshot('failed', {}, (page) =>
  page.evaluate(() => {
    globalThis.fakeServices.context.faultModes.setState({ calendar: 'failing', reminders: 'failing' });
    globalThis.fakeServices.permissions.changeStatus('calendar', 'granted');
  }),
);
defineCalendarScreenshot('week', {}, (page) => page.getByRole('tab', { name: 'Week' }).click());
defineCalendarScreenshot('month', {}, (page) => page.getByRole('tab', { name: 'Month' }).click());
defineCalendarScreenshot('collections', {}, (page) => pressButton(page, 'Calendars and lists'));
defineCalendarScreenshot('event', {}, (page) => pressButton(page, /^Dentist/));
defineCalendarScreenshot('event-form', {}, async (page) => {
  await pressButton(page, /^Dentist/);
  await pressButton(page, 'Edit in Mum');
});
defineScreenshot(
  'calendar-reminder-form',
  { records: { widgets: buildLayout(['reminders', 0, 0, 4, 3]) } },
  (page) => pressButton(page, 'Edit Water the plants'),
);
defineScreenshot('calendar-widgets', {
  records: {
    widgets: buildLayout(
      ['calendar', 0, 0, 2, 2],
      ['reminders', 2, 0, 2, 2],
      ['leaveTime', 4, 0, 2, 2],
      ['birthdays', 6, 0, 2, 2],
      ['leaveTime', 8, 0, 4, 3],
      ['calendar', 0, 2, 4, 5],
      ['reminders', 4, 2, 4, 3],
      ['birthdays', 8, 3, 4, 5],
      ['calendar', 4, 5, 4, 3],
    ),
  },
});
