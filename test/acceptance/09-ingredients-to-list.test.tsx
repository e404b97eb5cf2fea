import { pressButton, pressControl } from '../interactions';
import { listReminderTitles, renderRecipesPage, searchRecipes } from '../recipeInteractions';

test('three checked ingredients become three reminders in the chosen list', async () => {
  const titles = ['5 pears', '100 g butter', 'Crème fraîche'];
  const services = await renderRecipesPage();
  await searchRecipes('crumble');
  await pressButton('Pear crumble');
  for (const title of titles) await pressControl('checkbox', title);

  await pressButton('Add to list');
  await pressControl('radio', 'Reminders');
  await pressButton('Add 3 ingredients');

  expect(await listReminderTitles(services, 'Reminders')).toEqual(titles);
});
