import { addViewedRecipe, canStoreFavourites } from '../recipeCache';

function buildRecipes(length, stepLength = 10) {
  return Array.from({ length }, (_, index) => ({ id: String(index), steps: ['a'.repeat(stepLength)] }));
}

function viewRecipes(recipes, favourites = []) {
  return recipes
    .reduce((cache, recipe) => addViewedRecipe(cache, recipe, favourites), [])
    .map(({ id }) => id);
}

test('the cache keeps the last 50 viewed recipes and every favourite', () => {
  const ids = viewRecipes(buildRecipes(60), [{ recipeId: '0' }]);

  expect(ids).toHaveLength(51);
  expect([ids[0], ids[49], ids[50]]).toEqual(['59', '10', '0']);
});

test('viewing a recipe again moves it to the front', () => {
  const [first, second] = buildRecipes(2);

  expect(viewRecipes([first, second, first])).toEqual(['0', '1']);
});

test('very long recipes are evicted before the store outgrows its limit', () => {
  expect(viewRecipes(buildRecipes(10, 90_000))).toHaveLength(5);
});

test.each([
  [500, true],
  [700, false],
])('storing %d typical favourites is %s', (count, expected) => {
  const cache = buildRecipes(count, 2000);

  expect(
    canStoreFavourites(
      cache,
      cache.map(({ id }) => ({ recipeId: id })),
    ),
  ).toBe(expected);
});
