import { pressButton } from '../support/fixtures';
import { bindPageScreenshot } from '../support/screenshots';

function definePageScreenshot(name, { query, buttons = [], ...options }, prepareScreen) {
  bindPageScreenshot('Recipes')(`recipes-${name}`, options, async (page) => {
    await page.waitForTimeout(500);
    if (query) await page.getByLabel('Search recipes').fill(query);
    for (const label of buttons) await pressButton(page, label);
    await prepareScreen?.(page);
    await page.waitForTimeout(300);
  });
}

const ADD_BUTTONS = ['Shakshuka', 'Select all', 'Add to list'];
const COOKING_BUTTONS = ['Shakshuka', 'Start cooking', 'Next', 'Start 6 min timer', 'Next'];

definePageScreenshot('browse', {});
definePageScreenshot('empty', { scenario: 'empty' });
definePageScreenshot('results', { query: 'tomato' });
definePageScreenshot('no-results', { query: 'gravel' });
definePageScreenshot('loading', {
  query: 'soup',
  faultModes: { mealDb: 'slow', cookbook: 'slow' },
  records: { recipeCache: [] },
});
definePageScreenshot('refused', { query: 'pea', faultModes: { mealDb: 'failing', cookbook: 'failing' } });
definePageScreenshot('offline', { scenario: 'offline', query: 'pea' });
definePageScreenshot('overview', { buttons: ['Shakshuka', 'Select all'] }, (page) =>
  page.getByRole('tab', { name: '2×' }).click(),
);
definePageScreenshot('overview-no-photo', { buttons: [/^Sunday beef/] });
definePageScreenshot('add-to-list', { buttons: ADD_BUTTONS });
definePageScreenshot('add-denied', { scenario: 'denied', buttons: ADD_BUTTONS });
definePageScreenshot('cooking', { buttons: COOKING_BUTTONS });
definePageScreenshot('cooking-long', { buttons: [/^Sunday beef/, 'Start cooking'] });
definePageScreenshot('resume', { buttons: [...COOKING_BUTTONS, 'Close', 'Back'] });
