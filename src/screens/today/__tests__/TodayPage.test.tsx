import { screen } from '@testing-library/react-native';

import { buildLayout } from '../../../../test/builders/layout';
import {
  advanceTime,
  PHONE,
  pressButton,
  setWindowSize,
  TABLET_PORTRAIT,
} from '../../../../test/interactions';
import { readStoredRecords, renderApp } from '../../../../test/renderApp';

const widgets = buildLayout(['clock', 0, 0, 6, 8], ['notes', 6, 0, 6, 8]);

test('the suggested layout fills the grid', async () => {
  const services = await renderApp();

  await pressButton('Use suggested layout');

  const layout = await readStoredRecords(services, 'widgets');
  expect(layout.reduce((cellCount, { w, h }) => cellCount + w * h, 0)).toBe(96);
});

test('a tablet in portrait shows the grid transposed', async () => {
  await renderApp({ windowSize: TABLET_PORTRAIT, records: { widgets } });

  expect(screen.getByTestId('widget-notes')).toHaveStyle({ left: 0, top: 545, width: 772 });
});

test('a phone stacks wide widgets at full width', async () => {
  await renderApp({ windowSize: PHONE, records: { widgets } });

  expect(screen.getByTestId('widget-notes')).toHaveStyle({ left: 0, width: 362 });
});

test('rotation does not change the stored layout', async () => {
  const services = await renderApp({ records: { widgets } });

  await setWindowSize(TABLET_PORTRAIT);

  expect(await readStoredRecords(services, 'widgets')).toEqual(widgets);
});

test('the clock and its date roll over at midnight', async () => {
  await renderApp({ now: '2027-12-31T23:59:00Z', records: { widgets } });

  await advanceTime(120_000);

  expect(screen.getByTestId('widget-clock')).toHaveTextContent(/00\s01Saturday,? 1 January/);
});
