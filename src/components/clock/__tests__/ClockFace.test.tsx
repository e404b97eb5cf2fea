import { render, screen } from '@testing-library/react-native';
import { processColor, StyleSheet } from 'react-native';

import { createTestServices } from '../../../../test/renderApp';
import { installFakeTimers } from '../../../../test/time';
import { CLOCK_FACE_IDS } from '../../../lib/clock/identifiers';
import { AppStateContext, loadAppState } from '../../../store/appState';
import { ACCENT_COLORS, SCHEME_COLORS } from '../../../theme/palettes';
import { ClockFace } from '../ClockFace';

const TINT = '#C81E14';

test.each(CLOCK_FACE_IDS)('the tinted %s face states the time and uses no theme colour', async (faceId) => {
  installFakeTimers();
  render(
    <AppStateContext value={await loadAppState(createTestServices())}>
      <ClockFace hasDate faceId={faceId} tint={TINT} size={{ width: 400, height: 300 }} />
    </AppStateContext>,
  );

  const tree = JSON.stringify(screen.toJSON(), (key, value) =>
    key === 'style' ? StyleSheet.flatten(value) : value,
  );
  const colors = [TINT, SCHEME_COLORS.dark.text, SCHEME_COLORS.dark.muted, ACCENT_COLORS.dark.blue];

  expect(screen.getByRole('timer', { name: '07:42' })).toBeOnTheScreen();
  expect(colors.filter((color) => tree.includes(color) || tree.includes(processColor(color)))).toEqual([
    TINT,
  ]);
});
