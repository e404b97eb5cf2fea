import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Pressable } from 'react-native';

import { NativeDateTimePicker } from '../NativeDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({ DateTimePickerAndroid: { open: jest.fn() } }));

test('the trigger opens a dialog, whose result is reported', () => {
  const onChange = jest.fn();
  const renderTrigger = (onPress) => <Pressable role="button" onPress={onPress} />;
  render(
    <NativeDateTimePicker
      uses24HourClock
      mode="time"
      value={new Date(0)}
      onChange={onChange}
      renderTrigger={renderTrigger}
    />,
  );

  fireEvent.press(screen.getByRole('button'));
  const [options] = DateTimePickerAndroid.open.mock.lastCall;
  options.onValueChange({}, new Date(60_000));

  expect(options).toMatchObject({ mode: 'time', value: new Date(0), is24Hour: true });
  expect(onChange.mock.calls).toEqual([[new Date(60_000)]]);
});
