import { buildLayout } from '../../test/builders/layout';
import { openLayoutEditor, pressButton } from '../support/fixtures';
import { defineScreenshot } from '../support/screenshots';
import { getCenter, startTouch } from '../support/touch';

const records = {
  widgets: buildLayout(['clock', 0, 0, 4, 3], ['weather', 4, 0, 4, 3], ['notes', 0, 3, 2, 3]),
};

async function openWeatherOptions(page) {
  await openLayoutEditor(page);
  await pressButton(page, /^Weather, 4 by 3/);
}

defineScreenshot('editor', {}, openLayoutEditor);
defineScreenshot('editor-drag', { records }, async (page) => {
  await openLayoutEditor(page);
  const touch = await startTouch(page, await getCenter(page.getByTestId('editor-tile-weather')));
  await touch.moveTouch({ x: page.viewportSize().width * 0.71, y: page.viewportSize().height * 0.59 });
});
defineScreenshot('editor-add', { records: { widgets: [] } }, (page) => pressButton(page, 'Add widget'));
defineScreenshot('editor-options', { records }, openWeatherOptions);
defineScreenshot('editor-city-search', { records }, async (page) => {
  await openWeatherOptions(page);
  await pressButton(page, 'Find a city');
  await page.getByRole('textbox').fill('bris');
  await page.getByText('Brisbane').waitFor();
});
