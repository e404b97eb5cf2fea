import fc from 'fast-check';

import { buildEvent, TIME_ZONES } from '../../../../test/builders/calendar';
import { setDeviceTimeZone } from '../../../../test/time';
import { addCalendarDays, createDayRange } from '../../time/calendarDate';
import { convertEventToForm, convertFormToFields, getEventChanges, getEventFormErrors } from '../eventForm';

test.each([...TIME_ZONES, 'America/Santiago'])(
  'opening and saving any all-day event in %s changes nothing',
  (timeZone) => {
    setDeviceTimeZone(timeZone);
    fc.assert(
      fc.property(fc.nat(365), fc.integer({ min: 1, max: 30 }), (dayOffset, dayCount) => {
        const event = buildEvent({
          timing: { isAllDay: true, ...createDayRange(addCalendarDays('2027-01-01', dayOffset), dayCount) },
        });

        expect(getEventChanges(event, convertFormToFields(convertEventToForm(event)))).toEqual({});
      }),
    );
  },
);

test('accepts an unchanged title that is over the limit', () => {
  const event = buildEvent({ title: 'a'.repeat(90) });

  expect(getEventFormErrors(convertEventToForm(event), event).title).toBeNull();
});
