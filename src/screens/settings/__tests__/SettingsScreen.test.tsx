import { screen } from '@testing-library/react-native';

import { LISBON, TOKYO } from '../../../../dev/sample/cities';
import { buildLayout } from '../../../../test/builders/layout';
import { buildSharedProfile } from '../../../../test/builders/profiles';
import {
  advanceTime,
  dragGesture,
  PHONE,
  pickDateTime,
  pressButton,
  pressControl,
  typeText,
} from '../../../../test/interactions';
import { openSettings } from '../../../../test/profileInteractions';
import { readStoredRecords, renderApp } from '../../../../test/renderApp';
import { PAGE_IDS } from '../../../lib/pages/pageIds';

async function renderSettings(sectionTitle, options) {
  const services = await renderApp(options);
  await openSettings(sectionTitle);
  return services;
}

function buildSavedCities(cities) {
  return cities.map((city, index) => ({ ...city, id: `city-${index}`, profileId: 'shared' }));
}

async function readCityNames(services) {
  return (await readStoredRecords(services, 'savedCities')).map(({ name }) => name);
}

test('a phone pushes a section, and Back returns to the list', async () => {
  await renderSettings('About', { windowSize: PHONE });
  expect(screen.queryByRole('button', { name: 'Pages' })).not.toBeOnTheScreen();

  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Pages' })).toBeOnTheScreen();
});

test('the text size applies at once', async () => {
  await renderSettings('Look');

  await dragGesture('slider-Text size', { x: 500 });

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ fontSize: 26 * 1.3 });
});

test('turning 24-hour time off changes the clock', async () => {
  await renderSettings('Look', { records: { widgets: buildLayout(['clock', 0, 0, 4, 3]) } });

  await pressControl('switch', '24-hour time');
  await pressButton('Close');

  expect(screen.getByTestId('widget-clock')).toHaveTextContent(/7:42\s?AM/);
});

test('dragging a page changes the order in the pager', async () => {
  await renderSettings('Pages');

  await dragGesture('reorder-Home', { y: -58 });
  await pressButton('Close');

  expect(screen.getAllByRole('tab', { name: / page$/ })[0]).toHaveAccessibleName('Home page');
});

test('the last enabled page cannot be turned off', async () => {
  await renderSettings('Pages', {
    records: { profiles: [buildSharedProfile({ pageOrder: PAGE_IDS, enabledPages: ['today'] })] },
  });

  expect(screen.getByRole('switch', { name: 'Today' })).toBeDisabled();
});

test('the night window and brightness are stored', async () => {
  const services = await renderSettings('Night');

  await pickDateTime('From', '21:30');
  await dragGesture('slider-Brightness', { x: -10 });

  expect(await readStoredRecords(services, 'screenSettings')).toMatchObject([
    { dimStart: '21:30', dimEnd: '06:00', dimLevel: 0.05 },
  ]);
});

describe('saved cities', () => {
  const records = { savedCities: buildSavedCities([LISBON, TOKYO]) };

  test('are reordered by a drag', async () => {
    const services = await renderSettings('Units and cities', { records });

    await dragGesture('reorder-Lisbon', { y: 58 });

    expect(await readCityNames(services)).toEqual(['Tokyo', 'Lisbon']);
  });

  test('return to their index when a removal is undone', async () => {
    const services = await renderSettings('Units and cities', { records });
    await pressButton('Remove Lisbon');
    expect(await readCityNames(services)).toEqual(['Tokyo']);

    await pressButton('Undo');

    expect(await readCityNames(services)).toEqual(['Lisbon', 'Tokyo']);
  });

  test('name their limit of 20', async () => {
    const savedCities = buildSavedCities(Array.from({ length: 20 }, (_, lat) => ({ ...LISBON, lat })));
    await renderSettings('Units and cities', { records: { savedCities } });

    await pressButton('Add a city');
    await typeText('Town or city', 'tokyo');
    await advanceTime(300);
    await pressButton('Tokyo, Japan');

    expect(screen.getByText(/up to 20 cities/)).toBeOnTheScreen();
  });
});

test.each([
  ['undetermined', 'Location: Allow'],
  ['denied', 'Location: Open Settings'],
  ['granted', 'Location: Change'],
])('a permission that is %s offers "%s"', async (accessStatus, expectedName) => {
  await renderSettings('Permissions', { accessStatus });

  expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
});

test('the privacy page lists who receives data', async () => {
  await renderSettings('About');

  await pressButton('Privacy');

  expect(screen.getByText('Open-Meteo')).toBeOnTheScreen();
});
