import { screen } from '@testing-library/react-native';

import { buildLayout } from '../../../../test/builders/layout';
import {
  dragGesture,
  openLayoutEditor,
  openWidgetOptions,
  pressButton,
  pressControl,
  TABLET_PORTRAIT,
} from '../../../../test/interactions';
import { readStoredRecords, renderApp } from '../../../../test/renderApp';

const CLOCK_LAYOUT = buildLayout(['clock', 0, 0, 4, 3]);

async function renderEditor(widgets = CLOCK_LAYOUT, options = {}) {
  const services = await renderApp({ records: { widgets }, ...options });
  await openLayoutEditor();
  return services;
}

function queryTile(name) {
  return screen.queryByRole('button', { name });
}

test('Undo reverts the last edit only', async () => {
  await renderEditor();
  await dragGesture('move-clock', { x: 95 });
  await dragGesture('resize-clock', { x: 95 });

  await pressButton('Undo');

  expect(queryTile('Clock, 4 by 3, column 2, row 1')).toBeOnTheScreen();
});

test('Cancel discards the edits after a confirmation', async () => {
  const services = await renderEditor();
  await dragGesture('move-clock', { x: 95 });

  await pressButton('Cancel');
  await pressButton('Discard');

  expect(screen.getByRole('heading', { name: 'Good morning' })).toBeOnTheScreen();
  expect(await readStoredRecords(services, 'widgets')).toEqual(CLOCK_LAYOUT);
});

test('a drop on the trash target removes the widget', async () => {
  await renderEditor();

  await dragGesture('move-clock', { x: 560, y: 710 });

  expect(queryTile(/^Clock,/)).not.toBeOnTheScreen();
});

test('adding a widget to a full grid says that there is no room', async () => {
  await renderEditor(buildLayout(['clock', 0, 0, 12, 8]));

  await pressButton('Add widget');
  await pressButton('Add Weather');

  expect(screen.getByText(/no room for Weather/)).toBeOnTheScreen();
});

test('a vertical resize on a portrait tablet changes the stored width', async () => {
  await renderEditor(CLOCK_LAYOUT, { windowSize: TABLET_PORTRAIT });

  await dragGesture('resize-clock', { y: 88 });

  expect(queryTile('Clock, 5 by 3, column 1, row 1')).toBeOnTheScreen();
});

test.each([
  ['Move right', 'Clock, 4 by 3, column 2, row 1'],
  ['Taller', 'Clock, 4 by 4, column 1, row 1'],
])('the %s button does what a drag does', async (buttonName, expectedName) => {
  await renderEditor();
  await openWidgetOptions('Clock');

  await pressButton(buttonName);
  await pressButton('Close');

  expect(queryTile(expectedName)).toBeOnTheScreen();
});

test('Done saves a changed option', async () => {
  await renderEditor();
  await openWidgetOptions('Clock');

  await pressControl('switch', 'Show the date');
  await pressButton('Close');
  await pressButton('Done');

  expect(screen.getByTestId('widget-clock')).not.toHaveTextContent(/April/);
});
