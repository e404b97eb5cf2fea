import type { ReactNode } from 'react';

import { LeaveTimeChip } from '../../components/calendar/LeaveTimeChip';
import { MissedChip, TimerChip } from '../../components/clock/statusChips';
import { NowPlayingChip } from '../../components/music/NowPlayingChip';
import { SevereAlertChip } from '../../components/weather/SevereAlertChip';
import { MissedRingChip } from '../home/cameras/MissedRing';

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
