import { expect, openApp, openPage, pressButton, test } from '../support/fixtures';
import { dragElement } from '../support/touch';

test('swiping the step moves forwards and back', async ({ page }) => {
  await openApp(page);
  await openPage(page, 'Recipes');
  await pressButton(page, 'Shakshuka');
  await pressButton(page, 'Start cooking');

  await dragElement(page, page.getByText('Step 1 of 6', { exact: true }), { x: -200, y: 0 });
  await dragElement(page, page.getByText('Step 2 of 6', { exact: true }), { x: 200, y: 0 });

  await expect(page.getByText('Step 1 of 6', { exact: true })).toBeVisible();
});
