import type { ReactNode } from 'react';

import { LeaveTimeChip } from '../../components/calendar/LeaveTimeChip';
import { NowPlayingChip } from '../../components/music/NowPlayingChip';

/** Every area's status chips. Each renders nothing while it has nothing to report. */
export function ScreensaverChips(): ReactNode {
  return (
    <>
      <LeaveTimeChip />
      <NowPlayingChip />
    </>
  );
}
