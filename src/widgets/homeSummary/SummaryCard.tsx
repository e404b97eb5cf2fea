import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AccessoryRows, getRowHeight } from './AccessoryRows';
import { Card } from '../../components/Card';
import { CardLabel } from '../../components/CardLabel';
import { Icon, type IconName } from '../../components/Icon';
import { getLineHeight, Text } from '../../components/Text';
import { useHomeAccessories } from '../../hooks/home/useAccessories';
import { useLocale } from '../../hooks/settings/useLocale';
import { useIsOnline } from '../../hooks/system/useIsOnline';
import type { Size } from '../../lib/geometry';
import { formatClimateTemperature } from '../../lib/home/climate';
import {
  describeAttentionCount,
  describeLightCount,
  summarizeHome,
  type HomeSummary,
} from '../../lib/home/summary';
import type { Units } from '../../lib/settings/screenSettings';
import { useTheme } from '../../theme/ThemeProvider';
import { CARD_PADDING, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';

const MIN_WIDTH_WITH_CHIPS = 240;

function listFacts({ activeLightCount, indoorTemperature }: HomeSummary, units: Units): [IconName, string][] {
  const facts: [IconName, string][] = [];
  if (activeLightCount !== null) facts.push(['lightbulb', describeLightCount(activeLightCount)]);
  if (indoorTemperature !== null)
    facts.push(['thermometer', `${formatClimateTemperature(indoorTemperature, units)} inside`]);
  return facts;
}

export function SummaryCard({ homeId, size }: { homeId: string; size: Size }): ReactNode {
  const { colors, fontScale } = useTheme();
  const isOnline = useIsOnline();
  const summary = useHomeAccessories(homeId, summarizeHome);
  const facts = listFacts(summary, useLocale().units);
  const headline = isOnline ? describeAttentionCount(summary.attentionCount) : 'May be out of date';
  const needsAttention = summary.attentionCount > 0 || !isOnline;

  const width = size.width - 2 * CARD_PADDING;
  const height = size.height - 2 * CARD_PADDING - getLineHeight('label', fontScale) - SPACING.sm;
  const label = <CardLabel icon="home-variant" title="Home" />;

  if (width < MIN_WIDTH_WITH_CHIPS * fontScale) {
    const headlineLineCount = height >= 2 * getLineHeight('heading', fontScale) ? 2 : 1;
    const spareHeight = height - headlineLineCount * getLineHeight('heading', fontScale);
    const factHeight = getLineHeight('detail', fontScale);
    const rowsHeight = spareHeight - facts.length * factHeight - SPACING.sm;
    const hasRows = rowsHeight >= getRowHeight(fontScale);
    return (
      <Card style={[styles.card, size]}>
        {label}
        {hasRows ? <AccessoryRows homeId={homeId} width={width} height={rowsHeight} /> : null}
        <View>
          <Text
            variant="heading"
            color={needsAttention ? 'attention' : 'text'}
            numberOfLines={headlineLineCount}
          >
            {headline}
          </Text>
          {facts.slice(0, Math.max(0, Math.floor(spareHeight / factHeight))).map(([icon, text]) => (
            <Text key={icon} variant="detail" color="muted" numberOfLines={1}>
              {text}
            </Text>
          ))}
        </View>
      </Card>
    );
  }

  const heightAboveChips = height - TOUCH_TARGET_SIZE - SPACING.sm;
  const hasChips = facts.length > 0 && heightAboveChips >= getRowHeight(fontScale);
  return (
    <Card style={[styles.card, size]}>
      <View style={styles.row}>
        {label}
        <Text variant="caption" color={needsAttention ? 'attention' : 'muted'} numberOfLines={1}>
          {headline}
        </Text>
      </View>
      <AccessoryRows homeId={homeId} width={width} height={hasChips ? heightAboveChips : height} />
      {hasChips ? (
        <View style={styles.row}>
          {facts.map(([icon, text]) => (
            <View key={icon} style={[styles.chip, { backgroundColor: colors.control }]}>
              <Icon name={icon} size={18} color="accent" />
              <Text variant="detail" weight="medium" numberOfLines={1}>
                {text}
              </Text>
            </View>
          ))}
        </View>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'space-between', gap: SPACING.sm },
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.sm },
  chip: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    height: TOUCH_TARGET_SIZE,
    borderRadius: RADIUS.control,
  },
});
