import { expect, openApp, openPage, test } from '../support/fixtures';
import { getCenter } from '../support/touch';

test('two taps 200 ms apart wake the display without switching the light underneath', async ({ page }) => {
  await openApp(page, { records: { alarms: [], screenSettings: [{ profileId: 'shared', idleMin: 1 }] } });
  await openPage(page, 'Home');
  const tile = page.getByTestId('page-home').locator('[role=switch]').first();
  const { x, y } = await getCenter(tile);
  const initialState = await tile.getAttribute('aria-checked');
  const screensaver = page.getByLabel('Wake the display');
  await page.clock.pauseAt('2027-04-09T07:45:00+01:00');
  await screensaver.waitFor();

  await page.touchscreen.tap(x, y);
  await page.clock.runFor(200);
  await page.touchscreen.tap(x, y);
  await page.clock.resume();

  await expect(screensaver).toHaveCount(0);
  await expect(tile).toHaveAttribute('aria-checked', initialState);

  await page.touchscreen.tap(x, y);

  await expect(tile).not.toHaveAttribute('aria-checked', initialState);
});
