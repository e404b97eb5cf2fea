const STEP_INTERVAL_MS = 16;

export async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Puts a finger on `start`. Playwright has no touch drag, so this uses the DevTools protocol. */
export async function startTouch(page, start) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  let position = start;
  await dispatchTouch('touchStart', [start]);

  return {
    moveTouch: async (end, stepCount = 12) => {
      for (let step = 1; step <= stepCount; step += 1) {
        const fraction = step / stepCount;
        await dispatchTouch('touchMove', [
          {
            x: position.x + (end.x - position.x) * fraction,
            y: position.y + (end.y - position.y) * fraction,
          },
        ]);
        await page.waitForTimeout(STEP_INTERVAL_MS);
      }
      position = end;
    },
    endTouch: () => dispatchTouch('touchEnd', []),
  };
}

export async function dragTouch(page, start, end) {
  const touch = await startTouch(page, start);
  await touch.moveTouch(end);
  await touch.endTouch();
}

export async function dragElement(page, locator, offset) {
  const start = await getCenter(locator);
  await dragTouch(page, start, { x: start.x + offset.x, y: start.y + offset.y });
}
