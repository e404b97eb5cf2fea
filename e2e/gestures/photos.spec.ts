import { expect, openApp, openPage, pressButton, test } from '../support/fixtures';
import { dragTouch } from '../support/touch';

const FOCAL_POINT = { x: 400, y: 300 };

async function pinchTouch(page, startRadius, endRadius) {
  const session = await page.context().newCDPSession(page);
  const stepCount = 20;
  for (let step = 0; step <= stepCount; step += 1) {
    const radius = startRadius + ((endRadius - startRadius) * step) / stepCount;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [-radius, radius].map((offset, id) => ({
        id,
        x: FOCAL_POINT.x + offset,
        y: FOCAL_POINT.y,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

async function readZoom(page) {
  const { x, y, width } = await page.getByTestId('zoom-content').boundingBox();
  return { x, y, scale: width / page.viewportSize().width };
}

test.beforeEach(async ({ page }) => {
  await openApp(page, { time: null, records: { alarms: [] } });
  await openPage(page, 'Photos');
  await pressButton(page, /^Play Summer trip/);
  await page.getByRole('button', { name: 'Pause' }).waitFor();
});

test('a pinch zooms about the fingers and pauses the slideshow', async ({ page }) => {
  await pinchTouch(page, 60, 180);

  const { x, y, scale } = await readZoom(page);
  expect(scale).toBeGreaterThan(2);
  expect(Math.abs((FOCAL_POINT.x - x) / scale - FOCAL_POINT.x)).toBeLessThan(8);
  expect(Math.abs((FOCAL_POINT.y - y) / scale - FOCAL_POINT.y)).toBeLessThan(8);
  // The controls may have timed out during the pinch, so this toggles them until they show.
  await expect(async () => {
    await page.touchscreen.tap(FOCAL_POINT.x, FOCAL_POINT.y);
    await expect(page.getByRole('button', { name: 'Play', exact: true })).toBeVisible({ timeout: 3000 });
  }).toPass();
});

test('a drag pans a zoomed photo as far as its edge', async ({ page }) => {
  await pinchTouch(page, 60, 140);
  expect((await readZoom(page)).x).toBeLessThan(-100);

  await dragTouch(page, { x: 100, y: 300 }, { x: 1100, y: 300 });

  expect((await readZoom(page)).x).toBeCloseTo(0, 0);
});

test('a double tap zooms in, and another zooms out', async ({ page }) => {
  for (const expectedScale of [2.5, 1]) {
    await page.mouse.dblclick(FOCAL_POINT.x, FOCAL_POINT.y, { delay: 30 });

    await expect.poll(async () => (await readZoom(page)).scale).toBeCloseTo(expectedScale, 3);
  }
});

test('a tap hides the controls, and another shows them', async ({ page }) => {
  await pressButton(page, 'Pause');

  for (const expectedCount of [0, 1]) {
    await page.touchscreen.tap(FOCAL_POINT.x, FOCAL_POINT.y);

    await expect(page.getByRole('button', { name: 'Next photo' })).toHaveCount(expectedCount);
  }
});
