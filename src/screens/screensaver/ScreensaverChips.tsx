import type { ReactNode } from 'react';

import { MissedRingChip } from '../home/cameras/MissedRing';

/** Every area's status chips. Each renders nothing while it has nothing to report. */
export function ScreensaverChips(): ReactNode {
  return <MissedRingChip />;
}
