import { fireEvent, screen } from '@testing-library/react-native';

import { buildSampleRecipes } from '../../../../dev/sample/recipes';
import { HOUSEHOLD_PROFILES } from '../../../../test/builders/profiles';
import {
  flushUpdates,
  openPage,
  pressButton,
  setFaultMode,
  setOnline,
  typeText,
} from '../../../../test/interactions';
import { switchProfile } from '../../../../test/profileInteractions';
import { renderRecipesPage, renderShakshuka, searchRecipes } from '../../../../test/recipeInteractions';

test('typing is debounced and a superseded request is cancelled', async () => {
  const services = await renderRecipesPage();
  const searchSpy = jest.spyOn(services.recipes, 'searchRecipes');
  await setFaultMode(services, 'cookbook', 'slow');

  await typeText('Search recipes', 'pe');
  await searchRecipes('pear');
  await searchRecipes('cod');

  const calls = searchSpy.mock.calls.filter(([{ providerId }]) => providerId === 'cookbook');
  expect(calls.map(([{ query }, signal]) => [query, signal.aborted])).toEqual([
    ['pear', true],
    ['cod', false],
  ]);
});

test('the end of the list requests the next page of each provider', async () => {
  const services = await renderRecipesPage({ householdSize: 'large' });
  await pressButton('Vegetarian');
  const searchSpy = jest.spyOn(services.recipes, 'searchRecipes');

  fireEvent(screen.getByTestId('recipe-grid'), 'endReached');
  await flushUpdates();

  expect(searchSpy.mock.calls.map(([{ offset }]) => offset)).toEqual([20, 20]);
});

test.each(['failing', 'slow'])('a %s provider does not hide the other’s results', async (mode) => {
  await setFaultMode(await renderRecipesPage(), 'mealDb', mode);

  await searchRecipes('tomato');

  expect(screen.getByText('Baked cod with tomatoes')).toBeOnTheScreen();
});

test('a build without TheMealDB searches only the Cookbook', async () => {
  await renderRecipesPage({ prepareServices: ({ recipes }) => (recipes.providerIds = ['cookbook']) });

  await searchRecipes('curry');

  expect(screen.getByText('No recipes found')).toBeOnTheScreen();
});

test('a refusal shows "Recipes unavailable" and the cache until a retry succeeds', async () => {
  const services = await renderRecipesPage();
  await setFaultMode(services, 'mealDb', 'failing');
  await setFaultMode(services, 'cookbook', 'failing');
  await searchRecipes('pear');
  expect(screen.getByText('Recipes unavailable')).toBeOnTheScreen();
  expect(screen.getByText('Shakshuka')).toBeOnTheScreen();

  await setFaultMode(services, 'cookbook', 'normal');
  await pressButton('Try again');

  expect(screen.getByText('Pear crumble')).toBeOnTheScreen();
});

test('offline, the cache is searched regardless of case and accents', async () => {
  await renderRecipesPage({ isOnline: false, records: { recipeCache: buildSampleRecipes() } });

  await searchRecipes(' CREME ');

  expect(screen.getByText('Pear crumble')).toBeOnTheScreen();
  expect(screen.queryByText('Shakshuka')).not.toBeOnTheScreen();
});

test('a search that was typed offline runs on reconnect', async () => {
  const services = await renderRecipesPage({ isOnline: false });
  await searchRecipes('pear');

  await setOnline(services, true);

  expect(screen.getByText('Pear crumble')).toBeOnTheScreen();
});

test('another profile sees the cache, but not the favourites or the search', async () => {
  await renderShakshuka({ records: { profiles: HOUSEHOLD_PROFILES } });
  await pressButton('Add to favourites');
  await pressButton('Back');
  expect(screen.getByText('Favourites')).toBeOnTheScreen();
  await searchRecipes('pear');

  await switchProfile('Sam');
  await openPage('Recipes');

  expect(screen.getByLabelText('Search recipes')).toHaveDisplayValue('');
  expect(screen.queryByText('Favourites')).not.toBeOnTheScreen();
  expect(screen.getByText('Shakshuka')).toBeOnTheScreen();
});
