import type { ReactNode } from 'react';

import { TimerForm } from './TimerForm';
import { useCloseSheet } from '../../hooks/ui/useSheets';
import { useScreenLayout } from '../../theme/useScreenLayout';
import { Sheet } from '../Sheet';

export function NewTimerSheet({ initialLabel }: { initialLabel?: string }): ReactNode {
  const { isLandscapePhone } = useScreenLayout();
  const closeSheet = useCloseSheet();
  const isWide = isLandscapePhone;
  return (
    <Sheet title="New timer" isWide={isWide}>
      <TimerForm initialLabel={initialLabel} isWide={isWide} onStarted={closeSheet} />
    </Sheet>
  );
}
