import { expect, openApp, openPage, pressButton, test } from '../support/fixtures';
import { dragElement, getCenter, startTouch } from '../support/touch';

async function openHome(page) {
  await openApp(page);
  await openPage(page, 'Home');
  await page.getByRole('tab', { name: 'All rooms' }).tap();
}

test('a long press opens the dimmer, and dragging it changes the value and not the page', async ({
  page,
}) => {
  await openHome(page);
  const touch = await startTouch(page, await getCenter(page.getByLabel('Pendants, 80%')));
  const slider = page.getByRole('slider', { name: 'Brightness' });
  await slider.waitFor();
  await touch.endTouch();
  await slider.hover();

  await dragElement(page, slider, { x: -200, y: 0 });
  await pressButton(page, 'Close');

  await expect(page.getByRole('switch', { name: /^Pendants, \d%$/ })).toBeInViewport();
  await expect(page.getByRole('tab', { name: 'Home page' })).toHaveAttribute('aria-selected', 'true');
});

test('a tapped tile stays in position until 5 s after the touch', async ({ page }) => {
  await openHome(page);
  const tile = page.getByLabel(/^Back door, /);
  const initialCenter = await getCenter(tile);

  await tile.tap();
  await expect(tile).toHaveAccessibleName('Back door, Locked');
  expect(await getCenter(tile)).toEqual(initialCenter);

  await page.clock.fastForward(5000);
  await expect.poll(() => getCenter(tile)).not.toEqual(initialCenter);
});
