import { fireEvent, screen } from '@testing-library/react-native';

import { flushUpdates, pressButton } from './interactions';

export async function enterPin(pin) {
  for (const digit of pin) fireEvent.press(screen.getByLabelText(digit));
  await flushUpdates();
}

/** Chooses `name` in the switcher, and enters `pin` if given. */
export async function switchProfile(name, pin) {
  await pressButton(/^Profile menu/);
  await pressButton(name);
  if (pin) await enterPin(pin);
}

export async function openSettings(sectionTitle) {
  await pressButton(/^Profile menu/);
  await pressButton('Settings');
  if (sectionTitle) await pressButton(sectionTitle);
}

/** Reads the name from the avatar button, also while the pager is covered. */
export function getActiveProfileName() {
  const [avatarButton] = screen.getAllByLabelText(/^Profile menu/, { includeHiddenElements: true });
  return avatarButton.props.accessibilityLabel.replace('Profile menu, ', '');
}
