import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SkyCard } from './SkyCard';
import type { IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { Reading } from '../../lib/weather/measurements';
import { useTheme } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';
import { useScreenLayout } from '../../theme/useScreenLayout';

const TILE_WIDTH = 130;
const METER_TILE_WIDTH = 170;

interface ReadingTileProps extends Reading {
  icon: IconName;
  title: string;
  /** Drawn beside the value. A tile with a meter is wider, and fills its row on a phone. */
  meter?: ReactNode;
}

export function ReadingTile({ icon, title, value, unit, detail, meter }: ReadingTileProps): ReactNode {
  const { fontScale } = useTheme();
  const { isPhone, isPortraitPhone } = useScreenLayout();
  const meterTileWidth = isPhone ? '100%' : METER_TILE_WIDTH * fontScale;
  const tileWidth = isPortraitPhone ? TILE_WIDTH : TILE_WIDTH * fontScale;
  return (
    <SkyCard
      accessible
      aria-label={[title, value, unit, detail].filter(Boolean).join(', ')}
      icon={icon}
      title={title}
      style={[styles.tile, { flexBasis: meter ? meterTileWidth : tileWidth }]}
    >
      <View style={styles.reading}>
        <Text variant="numeral" weight="regular" size={30 * fontScale}>
          {value}
        </Text>
        {unit ? <Text variant="caption">{unit}</Text> : null}
        {meter ? <View style={styles.meter}>{meter}</View> : null}
      </View>
      <Text variant="detail">{detail}</Text>
    </SkyCard>
  );
}

/** Lays out tiles side by side, and wraps those that do not fit. */
export function TileRow({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, paddingRight: SPACING.md },
  reading: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
  meter: { flex: 1, alignSelf: 'center', marginHorizontal: SPACING.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
});
