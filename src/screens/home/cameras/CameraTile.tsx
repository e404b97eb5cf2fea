import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SnapshotAge, SnapshotView } from './SnapshotView';
import { Icon } from '../../../components/Icon';
import { CaptionScrim } from '../../../components/photos/CaptionScrim';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useAccessoryStatus } from '../../../hooks/home/useAccessories';
import { useSnapshot } from '../../../hooks/home/useCameraMedia';
import { useSession } from '../../../store/appState';
import { DISC_COLORS, INK } from '../../../theme/palettes';
import { ThemeScope } from '../../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../../theme/tokens';

export function CameraTile({
  accessoryId,
  isCompact,
}: {
  accessoryId: string;
  isCompact: boolean;
}): ReactNode {
  const { cameraPresenter } = useSession().home;
  const status = useAccessoryStatus(accessoryId);
  const { snapshot, hasFailed } = useSnapshot(accessoryId, status?.accessory.reachable === true);
  if (!status) return null;
  const { accessory, statusText, tone } = status;

  return (
    <ThemeScope isDark>
      <Touchable
        aria-label={`${accessory.name} camera, ${statusText}`}
        accessibilityHint="Opens the live view"
        style={styles.tile}
        onPress={() => cameraPresenter.openLiveView(accessoryId)}
      >
        {snapshot ? (
          <SnapshotView snapshot={snapshot} />
        ) : (
          <Icon name={hasFailed || !accessory.reachable ? 'cctv-off' : 'cctv'} size={32} color="muted" />
        )}
        {tone === 'attention' ? (
          <View style={styles.badge}>
            <Text variant="caption" weight="semibold" color="inverse" numberOfLines={1}>
              {statusText}
            </Text>
          </View>
        ) : null}
        <CaptionScrim
          fadeHeight={isCompact ? 30 : 64}
          style={[styles.caption, isCompact ? styles.compactCaption : null]}
        >
          <Text variant={isCompact ? 'caption' : 'body'} weight="semibold" numberOfLines={1}>
            {accessory.name}
          </Text>
          {snapshot ? <SnapshotAge snapshot={snapshot} variant="caption" /> : null}
          {!snapshot && hasFailed ? <Text variant="caption">No picture</Text> : null}
        </CaptionScrim>
      </Touchable>
    </ThemeScope>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    backgroundColor: INK,
    overflow: 'hidden',
  },
  badge: {
    position: 'absolute',
    top: SPACING.md,
    left: SPACING.md,
    maxWidth: '85%',
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: DISC_COLORS.attention,
  },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: 16,
    paddingBottom: 14,
  },
  compactCaption: { paddingHorizontal: 14, paddingBottom: 10 },
});
