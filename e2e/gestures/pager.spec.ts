import { expect, openApp, test } from '../support/fixtures';
import { dragTouch, getCenter, startTouch } from '../support/touch';

test('a swipe turns to the next page', async ({ page }) => {
  await openApp(page);

  await dragTouch(page, { x: 1000, y: 200 }, { x: 150, y: 200 });

  await expect(page.getByRole('tab', { name: 'Home page', selected: true })).toBeVisible();
});

test('a slow swipe does not open the layout editor', async ({ page }) => {
  await openApp(page);

  const touch = await startTouch(page, { x: 800, y: 30 });
  await touch.moveTouch({ x: 700, y: 30 }, 2);
  await page.clock.runFor(1000);

  await expect(page.getByRole('heading', { name: 'Edit Today' })).toBeHidden();
});

for (const [target, getLocator] of [
  ['the page background', (page) => page.getByRole('heading', { name: 'Good morning' })],
  ['a widget', (page) => page.getByRole('button', { name: /^Note: Swim bag/ })],
]) {
  test(`a long press on ${target} opens the layout editor`, async ({ page }) => {
    await openApp(page);

    await startTouch(page, await getCenter(getLocator(page)));

    await expect(page.getByRole('heading', { name: 'Edit Today' })).toBeVisible();
  });
}
