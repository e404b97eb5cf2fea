import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IngredientText } from './IngredientText';
import { Text } from '../../components/Text';
import { useCookingPosition } from '../../hooks/recipes/useCookingPositions';
import { selectStepIngredients } from '../../lib/recipes/cooking';
import type { Recipe } from '../../lib/recipes/recipe';
import { formatScale, scaleIngredients } from '../../lib/recipes/scaleIngredients';
import { useTheme } from '../../theme/ThemeProvider';
import { CARD_PADDING, SPACING } from '../../theme/tokens';
import { useScreenLayout } from '../../theme/useScreenLayout';

export function StepIngredients({ recipe, stepText }: { recipe: Recipe; stepText: string }): ReactNode {
  const { fontScale } = useTheme();
  const { isPhone } = useScreenLayout();
  const { scale } = useCookingPosition(recipe.id);
  const ingredients = scaleIngredients(recipe.ingredients, scale);
  const stepIngredients = selectStepIngredients(ingredients, stepText);
  const otherIngredients = ingredients.filter((ingredient) => !stepIngredients.includes(ingredient));

  return (
    <View style={styles.sections}>
      {scale === 1 ? null : (
        <Text
          variant="detail"
          color="muted"
        >{`Ingredients are at ${formatScale(scale)}. Amounts in the steps are not scaled.`}</Text>
      )}
      {stepIngredients.length > 0 ? (
        <View testID="step-ingredients" style={styles.section}>
          <Text variant="label" color="accent">
            In this step
          </Text>
          {stepIngredients.map((ingredient, index) => (
            <View key={index}>
              <IngredientText ingredient={ingredient} size={(isPhone ? 18 : 22) * fontScale} />
              {ingredient.group ? (
                <Text variant="caption" color="muted" numberOfLines={1}>
                  {ingredient.group}
                </Text>
              ) : null}
            </View>
          ))}
        </View>
      ) : null}
      {otherIngredients.length > 0 ? (
        <View style={styles.section}>
          <Text variant="label" color="muted">
            {stepIngredients.length > 0 ? 'Everything else' : 'All ingredients'}
          </Text>
          {otherIngredients.map((ingredient, index) => (
            <View key={index}>
              <IngredientText ingredient={ingredient} color="muted" />
            </View>
          ))}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACING.xl, padding: CARD_PADDING },
  section: { gap: SPACING.md },
});
