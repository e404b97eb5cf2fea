import { expect, openApp, openSettings, test } from '../support/fixtures';
import { dragElement } from '../support/touch';

test('dragging a handle reorders the saved cities', async ({ page }) => {
  await openApp(page);
  await openSettings(page, 'Units and cities');
  const handle = page.getByRole('slider', { name: 'Reorder Bristol' });
  const expectedBox = await page.getByRole('slider', { name: 'Reorder Tokyo' }).boundingBox();

  await dragElement(page, handle, { x: 0, y: 125 });

  await expect(handle).toHaveAttribute('aria-valuetext', /^3 of/);
  await expect.poll(() => handle.boundingBox()).toEqual(expectedBox);
});

test('dragging a slider to its end sets the maximum', async ({ page }) => {
  await openApp(page);
  await openSettings(page, 'Screensaver');
  const slider = page.getByRole('slider', { name: 'Start after' });

  await dragElement(page, slider, { x: 415, y: 0 });

  await expect(slider).toHaveAttribute('aria-valuetext', '60 min');
});
