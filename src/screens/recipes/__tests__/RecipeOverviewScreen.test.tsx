import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, pressControl, runAction, setFaultMode, typeText } from '../../../../test/interactions';
import { listReminderTitles, renderRecipesPage, renderShakshuka } from '../../../../test/recipeInteractions';

async function openListSheet() {
  await pressButton('Select all');
  await pressButton('Add to list');
}

test('a summary that fails to load can be retried', async () => {
  const services = await renderRecipesPage();
  await pressButton('Chicken');
  await setFaultMode(services, 'mealDb', 'failing');
  await pressButton('Coconut chicken curry');
  await setFaultMode(services, 'mealDb', 'normal');

  await pressButton('Try again');

  expect(screen.getByText('Sharpen with the lime.')).toBeOnTheScreen();
  expect(screen.getByRole('link', { name: 'From TheMealDB' })).toBeOnTheScreen();
});

test('scaled and unscalable lines go to a new list as shown', async () => {
  const services = await renderShakshuka();
  await pressControl('tab', '2×');
  await pressControl('checkbox', '8 eggs');
  await pressControl('checkbox', 'Parsley, not scaled');
  await pressButton('Add to list');
  await pressButton('New list');
  await typeText('List name', 'Brunch');
  await pressButton('Save');

  await pressButton('Add 2 ingredients');

  expect(await listReminderTitles(services, 'Brunch')).toEqual(['8 eggs', 'Parsley']);
});

test('a double tap adds each ingredient once', async () => {
  const services = await renderShakshuka();
  await openListSheet();
  const button = screen.getByRole('button', { name: 'Add 8 ingredients' });

  await runAction(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(await listReminderTitles(services, 'Shopping')).toHaveLength(8);
});

test('a new sheet cannot submit while a dismissed one is still writing', async () => {
  const services = await renderShakshuka();
  await openListSheet();
  await setFaultMode(services, 'reminders', 'slow');
  await pressButton('Add 8 ingredients');
  await pressButton('Close');

  await pressButton('Add to list');

  expect(screen.getByRole('button', { name: 'Add 8 ingredients' })).toBeDisabled();
});

test('a retry after a partial failure adds only the rest', async () => {
  const services = await renderShakshuka();
  const { addReminder } = services.reminders;
  jest
    .spyOn(services.reminders, 'addReminder')
    .mockImplementationOnce(addReminder)
    .mockRejectedValueOnce(new Error('Write failed'));
  await openListSheet();
  await pressButton('Add 8 ingredients');
  expect(screen.getByText(/Couldn’t add everything/)).toBeOnTheScreen();

  await pressButton('Add 8 ingredients');

  expect(await listReminderTitles(services, 'Shopping')).toHaveLength(8);
});

test('without reminders access the sheet asks for it', async () => {
  await renderShakshuka({ accessStatus: 'denied' });

  await openListSheet();

  expect(screen.getByRole('button', { name: 'Allow access in Settings' })).toBeOnTheScreen();
});
