import { openSettings, pressButton } from '../support/fixtures';
import { bindPageScreenshot, defineScreenshot, setAccessStatus } from '../support/screenshots';

const defineHomeScreenshot = bindPageScreenshot('Home');

function ringDoorbell(page) {
  return page.evaluate(() => globalThis.fakeServices.home.emitAlert('doorbell'));
}

async function openDetails(page, room, name) {
  await page.getByRole('tab', { name: room }).click();
  await page.getByLabel(new RegExp(`^${name}, `)).click({ delay: 800 });
}

defineHomeScreenshot('home');
defineHomeScreenshot('home-empty', { scenario: 'empty' });
defineHomeScreenshot('home-unreachable', { scenario: 'offline' });
defineHomeScreenshot('home-unsupported', {}, (page) => setAccessStatus(page, 'home', 'unsupported'));
defineHomeScreenshot('home-room', {}, (page) => page.getByRole('tab', { name: 'Kitchen' }).click());
defineHomeScreenshot('home-attention', { scenario: 'large-household' }, (page) =>
  page.evaluate(() => {
    const { home, context } = globalThis.fakeServices;
    home.reportState('thermostat', { mode: 'auto', heatSetpoint: 20.5 }, { lowBattery: true });
    home.reportState(
      'boiler-alarm',
      { isDetected: true },
      { name: 'Alarm in the cupboard under the stairs' },
    );
    home.reportState('front-door', { lock: 'jammed' }, { lowBattery: true });
    home.reportState('garden', {}, { reachable: false });
    context.isOnline.setState(false);
  }),
);
defineHomeScreenshot('home-light', {}, (page) => openDetails(page, 'Living room', 'Reading lamp'));
defineHomeScreenshot('home-lock', {}, (page) => openDetails(page, 'Kitchen', 'Back door'));
defineHomeScreenshot('home-thermostat', {}, async (page) => {
  await pressButton(page, /^Thermostat mode/);
  await page.getByRole('radio', { name: 'Auto' }).click();
});
defineScreenshot('home-settings', {}, (page) => openSettings(page, 'Camera alerts'));
defineHomeScreenshot('home-doorbell', {}, async (page) => {
  await ringDoorbell(page);
  await page.waitForFunction(() => document.querySelector('video')?.currentTime > 0);
});
defineHomeScreenshot('home-stream-failed', { faultModes: { cameraStream: 'failing' } }, (page) =>
  pressButton(page, /^Garden camera/),
);
defineHomeScreenshot('home-missed-ring', {}, async (page) => {
  await ringDoorbell(page);
  await page.waitForFunction(() => document.querySelector('video')?.currentTime > 0);
  await page.clock.fastForward('01:01');
});
