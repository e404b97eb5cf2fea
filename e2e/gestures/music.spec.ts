import { expect, openApp, openPage, pressButton, test } from '../support/fixtures';
import { dragElement } from '../support/touch';

async function dragSlider(page, name, offset) {
  const slider = page.getByRole('slider', { name });
  // Waits until the page or the sheet has stopped moving.
  await slider.click({ trial: true });
  await dragElement(page, slider, offset);
  return slider;
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await openPage(page, 'Music');
});

test('dragging the seek bar seeks without turning the page', async ({ page }) => {
  const seekBar = await dragSlider(page, 'Position', { x: 700, y: 0 });

  await expect(seekBar).toHaveAttribute('aria-valuetext', '3:40');
  await expect(seekBar).toBeInViewport({ ratio: 1 });
});

test('dragging a handle in the scrolling sheet reorders the queue', async ({ page }) => {
  await pressButton(page, 'Queue');

  const handle = await dragSlider(page, 'Reorder Harbour Lights', { x: 0, y: 135 });

  await expect(handle).toHaveAttribute('aria-valuetext', '3 of 12');
});
