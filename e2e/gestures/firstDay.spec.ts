import { VIEWPORTS } from '../support/config';
import { expect, openApp, test } from '../support/fixtures';
import { dragTouch } from '../support/touch';

const PERMISSION_STEP_COUNT = 7;

/** Expo's web players discard the promise of `play()`, which rejects if playback stops before it has begun. */
function ignoreInterruptedPlayback(page) {
  return page.addInitScript(() =>
    globalThis.addEventListener('unhandledrejection', (event) => {
      if (event.reason?.message?.startsWith('The play() request was interrupted')) event.preventDefault();
    }),
  );
}

async function tapButtons(page, ...names) {
  for (const name of names) await page.getByRole('button', { name, exact: true }).first().tap();
}

function tapTab(page, name) {
  return page.getByRole('tab', { name, exact: true }).tap();
}

async function tapPageDot(page, title) {
  await tapTab(page, `${title} page`);
  await expect(page.getByTestId(`page-${title.toLowerCase()}`)).toBeInViewport({ ratio: 1 });
}

function swipeLeft(page, y) {
  const { width } = page.viewportSize();
  return dragTouch(page, { x: width * 0.62, y }, { x: 4, y });
}

async function setUpToday(page) {
  await tapButtons(page, 'Get started');
  for (let stepNumber = 1; stepNumber <= PERMISSION_STEP_COUNT; stepNumber += 1) {
    await page.getByText(`${stepNumber} of ${PERMISSION_STEP_COUNT}`).waitFor();
    await tapButtons(page, 'Allow');
  }
  await tapButtons(page, 'Use suggested layout', /Add note/);
  await page.getByRole('textbox', { name: 'Note' }).fill('Bins go out tonight');
  await tapButtons(page, 'Save');
}

async function planDay(page) {
  await swipeLeft(page, 300);
  await expect(page.getByRole('tab', { name: 'Home page', selected: true })).toBeVisible();
  await tapPageDot(page, 'Calendar');
  await tapButtons(page, 'Add event');
  await page.getByRole('textbox', { name: 'Title' }).fill('Haircut');
  await tapButtons(page, 'Save');
  await expect(page.getByTestId('page-calendar').getByText('Haircut')).toBeVisible();
  await tapPageDot(page, 'Clock');
  await tapTab(page, 'Alarms');
  await tapButtons(page, 'Add alarm', 'Save');
}

async function cookWithInterruptions(page) {
  await tapPageDot(page, 'Recipes');
  await page.getByLabel('Search recipes').fill('shakshuka');
  await tapButtons(page, 'Shakshuka', 'Start cooking', 'Next', 'Start 6 min timer');
  await page.clock.fastForward('06:01');
  await page.getByRole('alertdialog', { name: 'Ringing' }).waitFor();
  await page.evaluate(() => globalThis.fakeServices.home.emitAlert('doorbell'));
  await tapButtons(page, 'Dismiss', 'Stop Shakshuka (step 2)');
  await expect(page.getByText('Step 2 of 6', { exact: true }).last()).toBeVisible();
  await tapButtons(page, 'Close');
}

async function sleepUntilAlarm(page) {
  await page.clock.fastForward('11:00');
  await page.getByLabel('Wake the display').waitFor();
  await page.clock.pauseAt('2027-04-10T07:00:30+01:00');
  await page.clock.resume();
  await tapButtons(page, 'Stop Alarm');
}

for (const sizeName of ['tablet', 'phone']) {
  test(`a household goes from first launch to the next morning by touch on a ${sizeName}`, async ({
    page,
  }) => {
    test.slow();
    await page.setViewportSize(VIEWPORTS[sizeName]);
    await ignoreInterruptedPlayback(page);
    await openApp(page, { scenario: 'first-launch' });

    await setUpToday(page);
    await planDay(page);
    await cookWithInterruptions(page);
    await sleepUntilAlarm(page);

    await expect(page.getByRole('tab', { name: 'Today page', selected: true })).toBeVisible();
    await expect(page.getByTestId('widget-clock')).toContainText('10 April');
    await expect(page.getByTestId('page-today')).toBeInViewport({ ratio: 0.9 });
    await expect(page.getByTestId('widget-notes')).toContainText('Bins go out tonight');
  });
}
