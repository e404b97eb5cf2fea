import { screen } from '@testing-library/react-native';

import { openPage, pressControl } from './interactions';

export async function openClockTab(name) {
  await openPage('Clock');
  await pressControl('tab', name);
}

export function queryRingingOverlay() {
  return screen.queryByLabelText('Ringing');
}

export function listPendingTriggers({ notifications }) {
  return notifications.listPending().map(({ trigger }) => trigger);
}
