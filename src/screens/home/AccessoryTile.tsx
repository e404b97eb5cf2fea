import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AccessorySheet } from './details/AccessorySheet';
import { getTileColors } from './homeColors';
import { AccessoryDisc } from '../../components/home/AccessoryDisc';
import { useSetAccessoryState } from '../../components/home/useHomeControls';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAccessoryStatus } from '../../hooks/home/useAccessories';
import { useOpenSheet } from '../../hooks/ui/useSheets';
import { getOptimisticState, getToggleTarget } from '../../lib/home/targetState';
import { useServices } from '../../services/useServices';
import { useTheme } from '../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../theme/tokens';

interface AccessoryTileProps {
  accessoryId: string;
  width: number;
  minHeight: number;
  hasRoomLabel: boolean;
}

export function AccessoryTile({
  accessoryId,
  width,
  minHeight,
  hasRoomLabel,
}: AccessoryTileProps): ReactNode {
  const { haptics } = useServices();
  const theme = useTheme();
  const status = useAccessoryStatus(accessoryId);
  const setAccessoryState = useSetAccessoryState();
  const openSheet = useOpenSheet();
  if (!status) return null;

  const { accessory, statusText, tone } = status;
  const { fill, border, title, detail } = getTileColors(tone, theme);
  const { isOn } = getOptimisticState(accessory);
  const openDetails = (): void => openSheet(<AccessorySheet accessoryId={accessoryId} />);
  const toggleAccessory = (): void => {
    const target = getToggleTarget(accessory);
    haptics.playEffect('toggle');
    if (target) setAccessoryState(accessory, target);
    else openDetails();
  };

  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={`${accessory.name}, ${statusText}`}
      aria-checked={isOn ?? undefined}
      aria-busy={accessory.isSlow}
      accessibilityHint={accessory.room}
      accessibilityActions={[{ name: 'showDetails', label: 'Show details' }]}
      style={[styles.tile, { width, minHeight, backgroundColor: fill, borderColor: border }]}
      onAccessibilityAction={openDetails}
      onLongPress={openDetails}
      onPress={toggleAccessory}
    >
      <View style={styles.header}>
        <AccessoryDisc accessory={accessory} tone={tone} />
        <Text variant="caption" align="right" numberOfLines={2} style={[styles.room, { color: detail }]}>
          {hasRoomLabel ? accessory.room : ''}
        </Text>
        {accessory.isSlow ? <ActivityIndicator color={detail} /> : null}
      </View>
      <View>
        <Text weight="semibold" numberOfLines={2} style={{ color: title }}>
          {accessory.name}
        </Text>
        <Text variant="detail" style={{ color: detail }}>
          {statusText}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    justifyContent: 'space-between',
    gap: SPACING.sm,
    padding: 14,
    borderWidth: 1,
    borderRadius: RADIUS.tile,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  room: { flex: 1 },
});
