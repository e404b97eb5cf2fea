import { buildLayout } from '../../test/builders/layout';
import { VIEWPORTS } from '../support/config';
import { expect, openApp, openLayoutEditor, pressButton, test } from '../support/fixtures';
import { dragElement, dragTouch, getCenter, startTouch } from '../support/touch';

const CELL_PITCH = { x: 95, y: 87 };

async function openEditorWithTwoWidgets(page) {
  await openApp(page, { records: { widgets: buildLayout(['clock', 0, 0, 4, 3], ['notes', 6, 0, 4, 2]) } });
  await openLayoutEditor(page);
}

function getTile(page, name) {
  return page.getByRole('button', { name });
}

test('a weather widget resized to 4×3 keeps its position and size after a relaunch', async ({ page }) => {
  await openApp(page, { scenario: 'empty' });
  await pressButton(page, 'Add widget');
  await pressButton(page, 'Add Weather');
  await dragElement(page, page.getByTestId('resize-handle-weather'), { x: 0, y: CELL_PITCH.y });
  await pressButton(page, 'Done');
  const expectedBox = await page.getByTestId('widget-weather').boundingBox();

  await page.reload();

  expect(await page.getByTestId('widget-weather').boundingBox()).toEqual(expectedBox);
  await openLayoutEditor(page);
  await expect(getTile(page, 'Weather, 4 by 3, column 1, row 1')).toBeVisible();
});

test('a widget dropped on another snaps back', async ({ page }) => {
  await openEditorWithTwoWidgets(page);
  const tile = page.getByTestId('editor-tile-notes');
  const originalBox = await tile.boundingBox();

  const touch = await startTouch(page, await getCenter(tile));
  await touch.moveTouch(await getCenter(page.getByTestId('editor-tile-clock')));
  expect(await tile.boundingBox()).not.toEqual(originalBox);
  await touch.endTouch();

  await expect.poll(() => tile.boundingBox()).toEqual(originalBox);
});

test('a widget dropped on a free area lands on the drop target', async ({ page }) => {
  await openEditorWithTwoWidgets(page);
  const tile = page.getByTestId('editor-tile-notes');
  const start = await getCenter(tile);

  const touch = await startTouch(page, start);
  await touch.moveTouch({ x: start.x + CELL_PITCH.x * 1.3, y: start.y + CELL_PITCH.y * 3.8 });
  const expectedBox = await page.getByTestId('drop-target').boundingBox();
  await touch.endTouch();

  await expect(getTile(page, 'Note board, 4 by 2, column 8, row 5')).toBeVisible();
  await expect.poll(() => tile.boundingBox()).toEqual(expectedBox);
});

test('a widget dropped on the trash target is removed', async ({ page }) => {
  await openEditorWithTwoWidgets(page);
  const tile = page.getByTestId('editor-tile-notes');

  await dragTouch(page, await getCenter(tile), await getCenter(page.getByTestId('trash-target')));

  await expect(tile).toBeHidden();
});

test('a horizontal drag on a portrait tablet changes the stored row', async ({ page }) => {
  await page.setViewportSize(VIEWPORTS['tablet-portrait']);
  await openEditorWithTwoWidgets(page);

  await dragElement(page, page.getByTestId('editor-tile-notes'), { x: 196, y: 0 });

  await expect(getTile(page, 'Note board, 4 by 2, column 7, row 3')).toBeVisible();
});

test('rotation during a drag cancels the drag', async ({ page }) => {
  await openEditorWithTwoWidgets(page);
  const touch = await startTouch(page, await getCenter(page.getByTestId('editor-tile-notes')));
  await touch.moveTouch({ x: 700, y: 500 });

  await page.setViewportSize(VIEWPORTS['tablet-portrait']);
  await expect(page.getByTestId('drop-target')).toBeHidden();
  await touch.endTouch();

  await expect(getTile(page, 'Note board, 4 by 2, column 7, row 1')).toBeVisible();
});
