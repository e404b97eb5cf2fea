import { pressButton } from '../support/fixtures';
import { defineScreenshot } from '../support/screenshots';

const STEP_NAMES = ['home', 'location', 'music', 'calendar', 'reminders', 'photos', 'contacts'];

defineScreenshot('onboarding-welcome', { scenario: 'first-launch' });

STEP_NAMES.forEach((name, stepIndex) =>
  defineScreenshot(`onboarding-${name}`, { scenario: 'first-launch' }, async (page) => {
    await pressButton(page, 'Get started');
    for (let index = 0; index < stepIndex; index += 1) await pressButton(page, 'Skip');
  }),
);
