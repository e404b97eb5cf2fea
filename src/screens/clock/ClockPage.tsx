import type { ComponentType, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AlarmsTab } from './AlarmsTab';
import { FacesTab } from './FacesTab';
import { StopwatchTab } from './StopwatchTab';
import { TimersTab } from './TimersTab';
import { WorldTab } from './WorldTab';
import { PageFrame } from '../../components/PageFrame';
import { Tabs, type Tab } from '../../components/Tabs';
import type { ClockTabId } from '../../lib/clock/identifiers';
import { useSession } from '../../store/appState';
import { TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { useScreenLayout } from '../../theme/useScreenLayout';

const TABS: Tab<ClockTabId>[] = [
  { value: 'faces', label: 'Faces', icon: 'clock-outline' },
  { value: 'world', label: 'World', icon: 'earth' },
  { value: 'stopwatch', label: 'Stopwatch', icon: 'flag-checkered' },
  { value: 'timers', label: 'Timers', icon: 'timer-outline' },
  { value: 'alarms', label: 'Alarms', icon: 'alarm' },
];

const TAB_CONTENTS: Record<ClockTabId, ComponentType> = {
  faces: FacesTab,
  world: WorldTab,
  stopwatch: StopwatchTab,
  timers: TimersTab,
  alarms: AlarmsTab,
};

export function ClockPage(): ReactNode {
  const { selectedClockTabId } = useSession();
  const tabId = useStore(selectedClockTabId);
  const { isPortraitPhone } = useScreenLayout();
  const Content = TAB_CONTENTS[tabId];
  // Five labels do not fit a portrait phone, so its unselected tabs show icons.
  const tabs = TABS.map(({ value, label, icon }) =>
    isPortraitPhone && value !== tabId
      ? { value, icon, label: '', 'aria-label': label, style: styles.iconTab }
      : { value, label },
  );
  return (
    <PageFrame title="Clock">
      <Tabs tabs={tabs} selectedValue={tabId} onSelect={(value) => selectedClockTabId.setState(value)} />
      <Content />
    </PageFrame>
  );
}

const styles = StyleSheet.create({ iconTab: { gap: 0, width: TOUCH_TARGET_SIZE, paddingHorizontal: 0 } });
