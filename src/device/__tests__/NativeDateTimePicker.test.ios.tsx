import DateTimePicker from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { NativeDateTimePicker } from '../NativeDateTimePicker';

test.each([
  ['time', true, 'en_GB'],
  ['time', false, 'en_US'],
  ['date', true, undefined],
])('a %s picker with uses24HourClock %s has the locale %s', (mode, uses24HourClock, expectedLocale) => {
  render(<NativeDateTimePicker mode={mode} value={new Date(0)} uses24HourClock={uses24HourClock} />);

  expect(screen.UNSAFE_getByType(DateTimePicker).props.locale).toBe(expectedLocale);
});
