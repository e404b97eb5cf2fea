import { screen } from '@testing-library/react-native';

import { advanceTime, setOnline } from '../interactions';
import { renderWeatherPage } from '../renderWeatherPage';

test('cached weather shows the time of its update as soon as the network drops', async () => {
  const services = await renderWeatherPage();
  await advanceTime(120_000);
  expect(screen.queryByText(/^Updated/)).not.toBeOnTheScreen();

  await setOnline(services, false);

  expect(screen.getByTestId('current-weather')).toHaveTextContent(/^9°Partly cloudy.*Updated 07:42/);
});
