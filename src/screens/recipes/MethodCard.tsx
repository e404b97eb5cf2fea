import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { CardLabel } from '../../components/CardLabel';
import { Text } from '../../components/Text';
import { WebLink } from '../../components/WebLink';
import { getAttribution } from '../../lib/recipes/attribution';
import type { Recipe } from '../../lib/recipes/recipe';
import { useTheme } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';
import { useScreenLayout } from '../../theme/useScreenLayout';

/** The steps of `recipe`, and its source and licence. */
export function MethodCard({ recipe }: { recipe: Recipe }): ReactNode {
  const { colors } = useTheme();
  const variant = useScreenLayout().isPhone ? 'body' : 'heading';
  const { sourceName, pageUrl, licenceName, licenceUrl } = getAttribution(recipe.id);
  return (
    <Card style={styles.card}>
      <CardLabel icon="format-list-numbered" title="Steps" />
      {recipe.steps.map((step, index) => (
        <View key={index} style={styles.step}>
          <Text isTabular variant={variant} weight="semibold" color="accent" style={styles.stepNumber}>
            {index + 1}
          </Text>
          <Text variant={variant} weight="regular" style={styles.stepText}>
            {step}
          </Text>
        </View>
      ))}
      <View style={[styles.credit, { borderColor: colors.hairline }]}>
        <View style={styles.links}>
          <WebLink label={`From ${sourceName}`} url={pageUrl} />
          <WebLink label={licenceName} url={licenceUrl} />
        </View>
        <Text variant="caption" color="muted">
          Reformatted for this screen. See the original for authors and photo credits.
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: SPACING.lg },
  step: { flexDirection: 'row', gap: SPACING.sm },
  stepNumber: { minWidth: SPACING.xl },
  stepText: { flex: 1 },
  credit: { marginTop: 'auto', paddingTop: SPACING.xs, borderTopWidth: 1 },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xl },
});
