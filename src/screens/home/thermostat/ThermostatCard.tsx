import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ModePicker } from './ModePicker';
import { SetpointButton } from './SetpointButton';
import { ThermostatDial } from './ThermostatDial';
import { Button } from '../../../components/Button';
import { CardLabel } from '../../../components/CardLabel';
import { useSetAccessoryState } from '../../../components/home/useHomeControls';
import { Text } from '../../../components/Text';
import { useAccessoryStatus } from '../../../hooks/home/useAccessories';
import { useOpenSheet } from '../../../hooks/ui/useSheets';
import type { Size } from '../../../lib/geometry';
import type { SetpointField, TargetState } from '../../../lib/home/accessory';
import { listSetpointFields, MODE_LABELS } from '../../../lib/home/climate';
import { getOptimisticState } from '../../../lib/home/targetState';
import { SCHEME_COLORS } from '../../../theme/palettes';
import { ThemeScope } from '../../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../../theme/tokens';
import { AccessorySheet } from '../details/AccessorySheet';
import { CLIMATE_STYLES } from '../homeColors';

const STEP_BUTTON_SIZE = 56;
const MIN_WIDTH_WITH_MODES = 740;

export function ThermostatCard({ accessoryId, width, height }: Size & { accessoryId: string }): ReactNode {
  const status = useAccessoryStatus(accessoryId);
  const setAccessoryState = useSetAccessoryState();
  const openSheet = useOpenSheet();
  const [chosenField, setChosenField] = useState<SetpointField>();
  if (!status) return null;

  const { accessory, statusText, tone } = status;
  const state = getOptimisticState(accessory);
  const controlProps = {
    accessory,
    state,
    onChange: (target: TargetState) => setAccessoryState(accessory, target),
  };
  const fields = listSetpointFields(state);
  const field = fields.find((candidate) => candidate === chosenField) ?? fields[0];
  const { accentName, icon, gradient } = CLIMATE_STYLES[state.mode ?? 'off'];
  const modeLabel = state.mode ? MODE_LABELS[state.mode] : 'Unknown';
  const borderColor = SCHEME_COLORS.dark[tone === 'attention' ? 'attention' : 'hairline'];
  const dialSize = Math.min(
    height - (tone === 'attention' ? 44 : 20),
    width - 2 * STEP_BUTTON_SIZE - 40,
    240,
  );

  const renderStepButton = (direction: 1 | -1): ReactNode =>
    field ? (
      <SetpointButton {...controlProps} field={field} direction={direction} size={STEP_BUTTON_SIZE} />
    ) : null;

  return (
    <ThemeScope isDark accentName={accentName}>
      <LinearGradient
        colors={gradient}
        start={[0, 0]}
        end={[1, 1]}
        style={[styles.card, { width, height, borderColor }]}
      >
        {tone === 'attention' ? <CardLabel icon="alert-circle" title={statusText} color="attention" /> : null}
        <Text variant="caption" color="muted" numberOfLines={1} style={styles.room}>
          {accessory.room}
        </Text>
        <View style={styles.controls}>
          {renderStepButton(-1)}
          <View style={styles.dial}>
            <ThermostatDial
              accessory={accessory}
              state={state}
              size={dialSize}
              selectedField={field}
              onSelectField={setChosenField}
            />
            <Button
              label={modeLabel}
              aria-label={`${accessory.name} mode, ${modeLabel}`}
              icon={icon}
              variant="plain"
              style={styles.modeButton}
              onPress={() => openSheet(<AccessorySheet accessoryId={accessoryId} />)}
            />
          </View>
          {renderStepButton(1)}
          {width >= MIN_WIDTH_WITH_MODES ? (
            <View style={styles.modes}>
              <ModePicker {...controlProps} isLarge />
            </View>
          ) : null}
        </View>
        {accessory.isSlow ? (
          <ActivityIndicator color={SCHEME_COLORS.dark.text} style={styles.spinner} />
        ) : null}
      </LinearGradient>
    </ThemeScope>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingTop: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
  room: { position: 'absolute', left: 16, bottom: 14, maxWidth: '25%' },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    width: '100%',
    maxWidth: 920,
  },
  dial: { alignItems: 'center' },
  modeButton: { position: 'absolute', bottom: 0, gap: SPACING.xs },
  modes: { width: 320, marginLeft: '3%' },
  spinner: { position: 'absolute', top: 16, right: 16 },
});
