import { screen } from '@testing-library/react-native';

import { buildLayout } from '../builders/layout';
import { dragGesture, openLayoutEditor } from '../interactions';
import { renderApp } from '../renderApp';

beforeEach(async () => {
  await renderApp({ records: { widgets: buildLayout(['clock', 0, 0, 4, 3], ['notes', 6, 0, 4, 2]) } });
  await openLayoutEditor();
});

test('a widget dragged onto another snaps back', async () => {
  await dragGesture('move-notes', { x: -380 });

  expect(screen.getByRole('button', { name: 'Note board, 4 by 2, column 7, row 1' })).toBeOnTheScreen();
});

test('a widget dragged up to the edge of another stays there', async () => {
  await dragGesture('move-notes', { x: -190 });

  expect(screen.getByRole('button', { name: 'Note board, 4 by 2, column 5, row 1' })).toBeOnTheScreen();
});
