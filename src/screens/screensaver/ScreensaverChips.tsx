import type { ReactNode } from 'react';

import { MissedChip, TimerChip } from '../../components/clock/statusChips';

/** Every area's status chips. Each renders nothing while it has nothing to report. */
export function ScreensaverChips(): ReactNode {
  return (
    <>
      <TimerChip />
      <MissedChip />
    </>
  );
}
