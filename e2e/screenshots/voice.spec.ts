import { openPage, openSettings, pressButton } from '../support/fixtures';
import { defineScreenshot } from '../support/screenshots';

function openLink(page, link) {
  return page.evaluate((value) => globalThis.fakeServices.commands.openLink(value), link);
}

defineScreenshot('voice-confirmation', { time: '2027-04-09T15:00:00+01:00' }, (page) =>
  openLink(page, 'sconce://timer?seconds=1500&label=Pasta'),
);
defineScreenshot('voice-choices', {}, (page) => openLink(page, 'sconce://music?query=night'));
defineScreenshot('voice-listening', {}, async (page) => {
  await pressButton(page, 'Speak to Sconce');
  await page.getByText('Listening…').waitFor();
  await page.evaluate(() =>
    globalThis.fakeServices.speech.microphone.getState().updateTranscript('Set a pasta timer for'),
  );
});
defineScreenshot('voice-unrecognised', { controlPanel: 'on' }, async (page) => {
  await pressButton(page, 'Speak to Sconce');
  await page.getByLabel('Microphone stand-in').fill('Tell me a joke');
  await page.keyboard.press('Enter');
});
defineScreenshot('voice-denied', { scenario: 'denied' }, (page) => pressButton(page, 'Speak to Sconce'));
defineScreenshot('voice-settings', {}, (page) => openSettings(page, 'Voice and shortcuts'));
defineScreenshot('voice-cooking', {}, async (page) => {
  await openPage(page, 'Recipes');
  await page.waitForTimeout(500);
  for (const label of ['Shakshuka', 'Start cooking', 'Next', 'Start 6 min timer', 'Next'])
    await pressButton(page, label);
  await page.getByRole('switch', { name: 'Hands-free' }).click();
  await page.getByText('Listening').waitFor();
});
defineScreenshot('voice-control-panel', { controlPanel: 'on' }, async (page) => {
  await pressButton(page, 'Open control panel');
  await page.getByLabel('Command link').fill('sconce://timer?seconds=soon');
  await pressButton(page, 'Open link');
});
