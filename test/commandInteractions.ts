import { screen } from '@testing-library/react-native';

import { pressButton, runAction } from './interactions';

export function openLink(services, link, origin) {
  return runAction(() => services.commands.openLink(link, origin));
}

/** Requires an open microphone. */
export function speakPhrase(services, phrase) {
  return runAction(() => services.speech.microphone.getState().finishPhrase(phrase));
}

export async function speakCommand(services, phrase) {
  await pressButton('Speak to Sconce');
  await speakPhrase(services, phrase);
}

export function isMicrophoneOpen(services) {
  return services.speech.microphone.getState() !== null;
}

export function expectText(text) {
  expect(screen.getByText(text)).toBeOnTheScreen();
}
