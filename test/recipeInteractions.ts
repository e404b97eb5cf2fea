import { advanceTime, openPage, pressButton, typeText } from './interactions';
import { renderApp } from './renderApp';
import { buildSampleRecipes } from '../dev/sample/recipes';

/** Opens Recipes with Shakshuka in the cache and no reminders. `options` go to `renderApp`. */
export async function renderRecipesPage({ records, ...options } = {}) {
  const services = await renderApp({
    householdSize: 'empty',
    records: { recipeCache: buildSampleRecipes().slice(0, 1), ...records },
    ...options,
  });
  await openPage('Recipes');
  return services;
}

export async function renderShakshuka(options) {
  const services = await renderRecipesPage(options);
  await pressButton('Shakshuka');
  return services;
}

export async function searchRecipes(text) {
  await typeText('Search recipes', text);
  await advanceTime(300);
}

export async function listReminderTitles({ reminders }, listTitle) {
  const { id } = (await reminders.listReminderLists()).find(({ title }) => title === listTitle);
  return (await reminders.listReminders()).filter(({ listId }) => listId === id).map(({ title }) => title);
}
