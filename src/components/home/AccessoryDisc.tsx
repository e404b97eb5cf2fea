import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AccessoryStatus } from '../../hooks/home/useAccessories';
import type { Accessory, AccessoryType } from '../../lib/home/accessory';
import { useTheme } from '../../theme/ThemeProvider';
import { RADIUS } from '../../theme/tokens';
import { Icon, type IconName } from '../Icon';
import { IconDisc } from '../IconDisc';

export const ACCESSORY_DISC_SIZE = 40;

const ACCESSORY_ICONS: Record<AccessoryType, IconName> = {
  light: 'lightbulb',
  switch: 'light-switch',
  outlet: 'power-plug',
  fan: 'fan',
  blind: 'blinds',
  thermostat: 'thermostat',
  heaterCooler: 'air-conditioner',
  lock: 'lock-question',
  garageDoor: 'garage',
  contactSensor: 'door-closed',
  motionSensor: 'motion-sensor',
  leakSensor: 'water',
  smokeSensor: 'smoke-detector-variant',
  carbonMonoxideSensor: 'molecule-co',
  temperatureSensor: 'thermometer',
  camera: 'cctv',
  doorbell: 'doorbell-video',
};

const LOCK_ICONS = { locked: 'lock', unlocked: 'lock-open-variant', jammed: 'lock-alert' } as const;

function getAccessoryIcon({ type, state, lowBattery }: Accessory): IconName {
  if (state.lock) return LOCK_ICONS[state.lock];
  if (state.door && state.door !== 'closed') return type === 'garageDoor' ? 'garage-open' : 'door-open';
  return lowBattery && !state.isDetected ? 'battery-alert-variant-outline' : ACCESSORY_ICONS[type];
}

export function AccessoryDisc({ accessory, tone }: Omit<AccessoryStatus, 'statusText'>): ReactNode {
  const { colors } = useTheme();
  const icon = getAccessoryIcon(accessory);
  return tone === 'inactive' ? (
    <View style={[styles.inactiveDisc, { backgroundColor: colors.control }]}>
      <Icon name={icon} size={21} color="muted" />
    </View>
  ) : (
    <IconDisc icon={icon} size={ACCESSORY_DISC_SIZE} fill={tone === 'active' ? 'amber' : 'attention'} />
  );
}

const styles = StyleSheet.create({
  inactiveDisc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: ACCESSORY_DISC_SIZE,
    height: ACCESSORY_DISC_SIZE,
    borderRadius: RADIUS.pill,
  },
});
