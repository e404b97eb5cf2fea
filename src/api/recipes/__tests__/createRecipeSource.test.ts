import { startLoopbackServer } from '../../../../test/loopbackServer';
import { createHttpClient } from '../../httpClient';
import { createRecipeSource } from '../createRecipeSource';

const MEAL_SUMMARY = { idMeal: '7', strMeal: 'Toast', strMealThumb: 'toast.jpg' };
const MEAL = { ...MEAL_SUMMARY, strIngredient1: 'Bread', strInstructions: 'Grill.' };

function buildPage(pageid, index, content = '==Ingredients==\n*Tea\n==Procedure==\n#Brew.') {
  return { pageid, index, title: `Cookbook:Tea ${pageid}`, revisions: [{ slots: { main: { content } } }] };
}

async function startSource(body, { status = 200, mealDbKey = 'key' } = {}) {
  const { url, requests } = await startLoopbackServer((_request, response) =>
    response.writeHead(status).end(JSON.stringify(body)),
  );
  const source = createRecipeSource(createHttpClient(), {
    recipeEndpoints: { cookbook: url, mealDb: url },
    mealDbKey,
    userAgent: 'Sconce/1',
  });
  const searchProvider = (providerId, overrides) =>
    source.searchRecipes({ providerId, query: 'tea', category: null, offset: 0, ...overrides });
  return { source, requests, searchProvider };
}

test('without a key the Cookbook is the only provider', async () => {
  const { source } = await startSource({}, { mealDbKey: ' ' });

  expect(source.providerIds).toEqual(['cookbook']);
});

test('image requests identify the app', async () => {
  const { source } = await startSource({});

  expect(source.imageHeaders).toEqual({ 'User-Agent': 'Sconce/1' });
});

test('Cookbook results are recipes only, in rank order, with the next offset', async () => {
  const pages = [buildPage(1, 3), buildPage(2, 1), buildPage(3, 2, 'An article.'), { missing: true }];
  const { searchProvider } = await startSource({ continue: { gsroffset: 20 }, query: { pages } });

  expect(await searchProvider('cookbook')).toMatchObject({
    listings: [{ id: 'cookbook:2', title: 'Tea 2', imageUrl: '' }, { id: 'cookbook:1' }],
    nextOffset: 20,
  });
});

test.each([
  [{ query: ' Crème  BRÛLÉE' }, 'creme brulee'],
  [{ query: 'Shepherd’s pie' }, "shepherd's pie"],
  [{ query: '-insource:/a/ OR "b"&c=*' }, 'insource a or b c'],
  [{ category: 'Vegan' }, 'incategory:Vegan_recipes'],
])('%j searches the Cookbook for %s', async (search, expectedTerms) => {
  const { searchProvider, requests } = await startSource({});

  await searchProvider('cookbook', search);

  expect(requests[0].url.searchParams.get('gsrsearch')).toBe(`${expectedTerms} incategory:Recipes`);
});

test.each([
  ['cookbook', 200, { error: { code: 'ratelimited' } }, 'refused'],
  ['cookbook', 429, {}, 'refused'],
  ['cookbook', 200, '<html>', 'invalidResponse'],
  ['mealDb', 404, '<html>', 'refused'],
])('%s replying %d with %j is %s', async (providerId, status, body, kind) => {
  const { searchProvider } = await startSource(body, { status });

  await expect(searchProvider(providerId)).rejects.toMatchObject({ kind });
});

test('a TheMealDB category lists summaries', async () => {
  const { searchProvider, requests } = await startSource({ meals: [MEAL_SUMMARY] });

  const { listings } = await searchProvider('mealDb', { category: 'Beef' });

  expect(requests[0].url.href).toMatch(/\/key\/filter.php\?c=Beef$/);
  expect(listings).toEqual([{ id: 'mealDb:7', title: 'Toast', imageUrl: 'toast.jpg' }]);
});

test.each([
  ['mealDb:7', { meals: [MEAL] }, 'i', ['Grill.']],
  ['cookbook:7', { query: { pages: [buildPage(7)] } }, 'pageids', ['Brew.']],
])('%s is fetched by id', async (recipeId, body, parameterName, steps) => {
  const { source, requests } = await startSource(body);

  expect(await source.getRecipe(recipeId)).toMatchObject({ id: recipeId, steps });
  expect(requests[0].url.searchParams.get(parameterName)).toBe('7');
});

test.each([null, 'Invalid ID', {}])('meals of %j is no recipe', async (meals) => {
  const { source } = await startSource({ meals });

  expect(await source.getRecipe('mealDb:7')).toBeNull();
});
