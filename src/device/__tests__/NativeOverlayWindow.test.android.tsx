import { fireEvent, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { advanceTime } from '../../../test/interactions';
import { renderApp } from '../../../test/renderApp';
import { MINUTE_MS } from '../../lib/time/durations';
import { NativeOverlayWindow } from '../NativeOverlayWindow';

test('the back button closes the screensaver, although a modal withholds it from BackHandler', async () => {
  await renderApp({
    prepareServices: (services) => {
      services.OverlayWindow = NativeOverlayWindow;
    },
  });
  await advanceTime(10 * MINUTE_MS);
  expect(screen.getByLabelText('Wake the display')).toBeOnTheScreen();

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  await advanceTime(1000);

  expect(screen.queryByLabelText('Wake the display')).not.toBeOnTheScreen();
});
