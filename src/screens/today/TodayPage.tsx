import type { ReactNode } from 'react';

import { useApplySuggestedLayout } from './useApplySuggestedLayout';
import { useTodayLayout } from './useTodayLayout';
import { WidgetGrid } from './WidgetGrid';
import { Button } from '../../components/Button';
import { PageFrame } from '../../components/PageFrame';
import { useChildLockGuard } from '../../components/pin/usePinGuards';
import { StateCard } from '../../components/StateCard';
import { DefaultLongPressContext } from '../../components/Touchable';
import { useTimeSelector } from '../../hooks/time/useNow';
import { getGreeting } from '../../lib/time/greeting';
import { useOpenLayoutEditor } from '../layoutEditor/useOpenLayoutEditor';

function EmptyToday(): ReactNode {
  const openLayoutEditor = useOpenLayoutEditor();
  const requireChildLock = useChildLockGuard();
  const applySuggestedLayout = useApplySuggestedLayout();
  return (
    <StateCard
      icon="view-dashboard"
      title="Make this page yours"
      message="Add the things you want to see at a glance."
    >
      <Button
        label="Add widget"
        variant="primary"
        onPress={() => openLayoutEditor({ opensAddSheet: true })}
      />
      <Button label="Use suggested layout" onPress={() => requireChildLock(applySuggestedLayout)} />
    </StateCard>
  );
}

export function TodayPage(): ReactNode {
  const greeting = useTimeSelector(getGreeting);
  const layout = useTodayLayout();
  const openLayoutEditor = useOpenLayoutEditor();
  return (
    <PageFrame title={greeting}>
      {layout.length === 0 ? (
        <EmptyToday />
      ) : (
        <DefaultLongPressContext value={() => openLayoutEditor()}>
          <WidgetGrid layout={layout} />
        </DefaultLongPressContext>
      )}
    </PageFrame>
  );
}
