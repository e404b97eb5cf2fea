import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { IngredientChecklist } from './IngredientChecklist';
import { MethodCard } from './MethodCard';
import { RecipePhoto } from './RecipePhoto';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useCookingPosition } from '../../hooks/recipes/useCookingPositions';
import { getAttribution } from '../../lib/recipes/attribution';
import type { Recipe } from '../../lib/recipes/recipe';
import { formatScale, type RecipeScale } from '../../lib/recipes/scaleIngredients';
import { joinDetails } from '../../lib/text';
import { CARD_PADDING, SPACING } from '../../theme/tokens';
import { useScreenLayout } from '../../theme/useScreenLayout';

function SummaryCard({ recipe, scale }: { recipe: Recipe; scale: RecipeScale }): ReactNode {
  const { isPhone, isPortraitPhone, safeSize } = useScreenLayout();
  const { title, servings, totalTime, steps } = recipe;
  const photoHeight = Math.round(safeSize.height * 0.27);
  const facts = [
    servings && `Serves ${servings}${scale === 1 ? '' : ` at ${formatScale(1)}`}`,
    totalTime,
    steps.length === 1 ? '1 step' : `${steps.length} steps`,
  ];
  return (
    <Card style={[styles.summary, isPortraitPhone ? null : styles.row]}>
      <RecipePhoto
        listing={recipe}
        height={photoHeight}
        style={isPortraitPhone ? null : [styles.photo, { minHeight: photoHeight }]}
      />
      <View style={styles.facts}>
        <Text variant="label" color="accent">
          {getAttribution(recipe.id).sourceName}
        </Text>
        <Text variant={isPhone ? 'heading' : 'title'}>{title}</Text>
        <Text variant="detail" color="muted">
          {joinDetails(...facts)}
        </Text>
      </View>
    </Card>
  );
}

export function RecipeOverview({ recipe }: { recipe: Recipe }): ReactNode {
  const navigation = useNavigation();
  const { isLandscape, isPhone, gap } = useScreenLayout();
  const position = useCookingPosition(recipe.id);
  const [scale, setScale] = useState(position.scale);
  const startCooking = (): void => {
    position.savePosition({ scale });
    navigation.navigate('CookingMode', { recipe });
  };
  const summary = <SummaryCard recipe={recipe} scale={scale} />;
  const method = <MethodCard recipe={recipe} />;

  // The checklist has the same position in the tree in both orientations, so a rotation keeps its state.
  return (
    <View style={[styles.column, styles.row, { gap }]}>
      {isLandscape ? (
        <View style={isPhone ? styles.column : styles.wideColumn}>
          <ScrollView contentContainerStyle={[styles.content, { gap }]}>
            {summary}
            {method}
          </ScrollView>
        </View>
      ) : null}
      <View style={[styles.column, { gap }]}>
        <ScrollView contentContainerStyle={[styles.content, { gap }]}>
          {isLandscape ? null : summary}
          <IngredientChecklist ingredients={recipe.ingredients} scale={scale} onScaleChange={setScale} />
          {isLandscape ? null : method}
        </ScrollView>
        <Button
          isLarge
          icon="chef-hat"
          label={position.stepIndex > 0 ? `Continue from step ${position.stepIndex + 1}` : 'Start cooking'}
          variant="primary"
          onPress={startCooking}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  content: { flexGrow: 1 },
  column: { flex: 1 },
  wideColumn: { flex: 1.6 },
  summary: { padding: 0 },
  photo: { width: '42%', height: 'auto' },
  facts: { flexShrink: 1, justifyContent: 'center', gap: SPACING.xs, padding: CARD_PADDING },
});
