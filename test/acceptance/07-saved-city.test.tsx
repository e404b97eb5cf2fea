import { screen } from '@testing-library/react-native';

import { advanceTime, pressButton, typeText } from '../interactions';
import { renderWeatherPage } from '../renderWeatherPage';

test('a city added on Weather appears in the picker with hourly and daily data', async () => {
  await renderWeatherPage({ cities: [] });

  await pressButton('Add a city');
  await typeText('Town or city', 'lisbon');
  await advanceTime(300);
  await pressButton('Lisbon, Portugal');

  expect(screen.getByRole('tab', { name: 'Lisbon', selected: true })).toBeOnTheScreen();
  expect(screen.getAllByTestId('forecast-hour')).toHaveLength(24);
  expect(screen.getAllByTestId('forecast-day')).toHaveLength(10);
});
