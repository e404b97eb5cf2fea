import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../components/Card';
import type { IconName } from '../components/Icon';
import { IconDisc } from '../components/IconDisc';
import { SkeletonRows } from '../components/Skeleton';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import type { Size } from '../lib/geometry';
import { useTheme } from '../theme/ThemeProvider';
import { SPACING } from '../theme/tokens';

interface WidgetNoticeProps {
  size: Size;
  icon: IconName;
  title: string;
  /** A short second line. With `onPress` it names the action. */
  detail: string;
  onPress?: () => void;
}

/** The empty, no-access or failed state of a widget, at any size. */
export function WidgetNotice({ size, icon, title, detail, onPress }: WidgetNoticeProps): ReactNode {
  const { fontScale } = useTheme();
  const isLarge = Math.min(size.width, size.height) >= 210;
  const card = (
    <Card style={[styles.notice, size]}>
      {size.height >= 130 * fontScale ? <IconDisc icon={icon} size={isLarge ? 64 : 38} /> : null}
      <Text variant={isLarge ? 'heading' : 'detail'} weight="semibold" align="center" numberOfLines={2}>
        {title}
      </Text>
      <Text
        variant={isLarge ? 'body' : 'caption'}
        weight={onPress ? 'medium' : 'regular'}
        color={onPress ? 'accent' : 'muted'}
        align="center"
        numberOfLines={2}
      >
        {detail}
      </Text>
    </Card>
  );
  return onPress ? (
    <Touchable aria-label={`${title}. ${detail}`} onPress={onPress}>
      {card}
    </Touchable>
  ) : (
    card
  );
}

const SKELETON_ROW_PITCH = 66;

export function WidgetSkeleton({ size }: { size: Size }): ReactNode {
  return (
    <Card style={[styles.skeleton, size]}>
      <SkeletonRows rowCount={Math.max(1, Math.floor((size.height - SPACING.lg) / SKELETON_ROW_PITCH))} />
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'center', justifyContent: 'center', gap: 6, padding: SPACING.sm },
  skeleton: { justifyContent: 'center' },
});
