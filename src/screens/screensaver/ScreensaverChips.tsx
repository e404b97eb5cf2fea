import type { ReactNode } from 'react';

import { LeaveTimeChip } from '../../components/calendar/LeaveTimeChip';
import { MissedChip, TimerChip } from '../../components/clock/statusChips';
import { SevereAlertChip } from '../../components/weather/SevereAlertChip';
import { MissedRingChip } from '../home/cameras/MissedRing';
import { NowPlayingChip } from '../../components/music/NowPlayingChip';

/** Every area's status chips. Each renders nothing while it has nothing to report. */
export function ScreensaverChips(): ReactNode {
  return (
    <>
      <LeaveTimeChip />
      <SevereAlertChip />
      <TimerChip />
      <MissedChip />
      <MissedRingChip />
      <NowPlayingChip />
    </>
  );
}
