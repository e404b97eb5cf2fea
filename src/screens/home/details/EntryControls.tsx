import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ControlProps } from './controlProps';
import { Button, type ButtonProps } from '../../../components/Button';
import type { AccessoryType, TargetState } from '../../../lib/home/accessory';
import { SPACING } from '../../../theme/tokens';

const ENTRY_ACTIONS: Partial<Record<AccessoryType, (ButtonProps & { target: TargetState })[]>> = {
  lock: [
    { label: 'Unlock', icon: 'lock-open-variant', target: { lockTarget: 'unlocked' } },
    { label: 'Lock', icon: 'lock', variant: 'primary', target: { lockTarget: 'locked' } },
  ],
  garageDoor: [
    { label: 'Open door', icon: 'garage-open', target: { doorTarget: 'open' } },
    { label: 'Close door', icon: 'garage', variant: 'primary', target: { doorTarget: 'closed' } },
  ],
};

/** Offers both directions, because a jammed or half-open door can need either. */
export function EntryControls({ accessory, onChange }: ControlProps): ReactNode {
  const actions = ENTRY_ACTIONS[accessory.type];
  if (!actions) return null;
  return (
    <View style={styles.actions}>
      {actions.map(({ target, ...buttonProps }) => (
        <Button
          key={buttonProps.label}
          {...buttonProps}
          isLarge
          style={styles.action}
          onPress={() => onChange(target)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  action: { flexGrow: 1 },
});
