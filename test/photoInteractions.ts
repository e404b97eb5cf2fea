import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, flushUpdates, openPage, pressButton } from './interactions';

/** Returns every mounted slide: previous, current and next. */
export function querySlides() {
  return screen.queryAllByTestId('slide-photo', { includeHiddenElements: true });
}

/** Fires `load` or `error` on every mounted slide. */
export async function settleSlides(eventName = 'load') {
  for (const slide of querySlides()) fireEvent(slide, eventName, { nativeEvent: {} });
  await flushUpdates();
}

export async function playSlides(durationMs) {
  await settleSlides();
  await advanceTime(durationMs);
}

export async function openPhotoFrame(albumTitle = 'Summer trip') {
  await openPage('Photos');
  await pressButton(new RegExp(`^Play ${albumTitle}`));
}
