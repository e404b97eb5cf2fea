import { expect, openApp, openPage, test } from '../support/fixtures';
import { dragElement } from '../support/touch';

async function openTimerForm(page) {
  await openApp(page, { time: null, records: { alarms: [] } });
  await openPage(page, 'Clock');
  await page.getByRole('tab', { name: 'Timers', exact: true }).click();
}

test('dragging a wheel up raises its value', async ({ page }) => {
  await openTimerForm(page);
  const wheel = page.getByRole('slider', { name: 'Minutes' });

  await dragElement(page, wheel, { x: 0, y: -100 });

  await expect(wheel).toHaveAttribute('aria-valuetext', /^1[2-9] min$/);
});

test('tapping a row of a wheel selects it', async ({ page }) => {
  await openTimerForm(page);
  const wheel = page.getByRole('slider', { name: 'Minutes' });

  await wheel.tap({ position: { x: 50, y: 22 } });

  await expect(wheel).toHaveAttribute('aria-valuetext', '8 min');
});
