import { render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { NativeOverlayWindow } from '../NativeOverlayWindow';

test('the overlays share one native parent, which keeps their stacking order', () => {
  render(
    <NativeOverlayWindow>
      <View />
      <View />
    </NativeOverlayWindow>,
  );

  expect(screen.toJSON().children).toMatchObject([{ props: { collapsable: false } }]);
});
