import { fireEvent, screen, within } from '@testing-library/react-native';

import { openPage, pressButton, pressControl } from './interactions';
import { renderApp } from './renderApp';

/** Opens Music. The sample household has "Slow Sunrise" paused at 1:28 of 3:40. */
export async function renderMusicPage(options) {
  const services = await renderApp(options);
  await openPage('Music');
  return services;
}

export function queryNowPlayingText(text) {
  return within(screen.getByTestId('now-playing')).queryByText(text);
}

export async function chooseSongAction(title, actionLabel) {
  fireEvent.press(screen.getByLabelText(`More for ${title}`), { nativeEvent: { pageX: 900, pageY: 300 } });
  await pressButton(actionLabel);
}

export async function startSleepTimer(optionLabel) {
  await pressButton(/^Sleep timer/);
  await pressControl('radio', optionLabel);
}
