import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { CommandControls } from './CommandControls';
import { HomeControls } from './HomeControls';
import { MusicControls } from './MusicControls';
import { ProfileControls } from './ProfileControls';
import { ServiceControls } from './ServiceControls';
import { ChoiceRow } from '../../src/components/FieldRow';
import { IconButton } from '../../src/components/IconButton';
import { RowGroup } from '../../src/components/RowGroup';
import { TitleBar } from '../../src/components/TitleBar';
import { useTheme } from '../../src/theme/ThemeProvider';
import { FLOATING_SHADOW, SPACING } from '../../src/theme/tokens';
import type { DevSession } from '../devSession';
import { SCENARIO_NAMES, SCENARIOS, type ScenarioName } from '../scenarios';

interface ControlPanelProps {
  session: DevSession;
  onSelectScenario: (scenario: ScenarioName) => void;
}

/** Controls the fakes. It also opens when the app asks for system settings. */
export function ControlPanel({ session, onSelectScenario }: ControlPanelProps): ReactNode {
  const { colors } = useTheme();
  const { isSettingsOpen } = session.services.permissions;
  const isOpen = useStore(isSettingsOpen);

  if (!isOpen) {
    return (
      <IconButton
        icon="flask-outline"
        label="Open control panel"
        size={32}
        hitSlop={6}
        style={[styles.opener, { backgroundColor: colors.surface }]}
        onPress={() => isSettingsOpen.setState(true)}
      />
    );
  }
  return (
    <View
      role="dialog"
      aria-label="Control panel"
      style={[styles.panel, { backgroundColor: colors.surface }]}
    >
      <TitleBar title="Control panel" titleVariant="heading" onClose={() => isSettingsOpen.setState(false)} />
      <ScrollView contentContainerStyle={styles.content}>
        <RowGroup title="Scenario" footer="Choosing a scenario resets its stored data.">
          {SCENARIO_NAMES.map((name) => (
            <ChoiceRow
              key={name}
              label={SCENARIOS[name].label}
              isSelected={name === session.options.scenario}
              onPress={() => onSelectScenario(name)}
            />
          ))}
        </RowGroup>
        <HomeControls services={session.services} />
        <CommandControls services={session.services} />
        <ProfileControls services={session.services} />
        <MusicControls music={session.services.music} />
        <ServiceControls session={session} />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  opener: { position: 'absolute', left: -8, top: '50%', opacity: 0.8 },
  panel: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: 620,
    maxWidth: '100%',
    paddingTop: SPACING.xl,
    paddingHorizontal: SPACING.lg,
    boxShadow: FLOATING_SHADOW,
  },
  content: { gap: SPACING.xl, paddingBottom: SPACING.xl },
});
