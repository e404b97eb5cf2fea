import { Fragment, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AddToListSheet } from './AddToListSheet';
import { IngredientText } from './IngredientText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardLabel } from '../../components/CardLabel';
import { Icon } from '../../components/Icon';
import { Tabs } from '../../components/Tabs';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useOpenSheet } from '../../hooks/ui/useSheets';
import type { Ingredient } from '../../lib/recipes/recipe';
import {
  formatScale,
  RECIPE_SCALES,
  scaleIngredients,
  type RecipeScale,
} from '../../lib/recipes/scaleIngredients';
import { useTheme } from '../../theme/ThemeProvider';
import { SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';

const SCALE_TABS = RECIPE_SCALES.map((value) => ({ value, label: formatScale(value) }));

interface IngredientChecklistProps {
  ingredients: Ingredient[];
  scale: RecipeScale;
  onScaleChange: (scale: RecipeScale) => void;
}

export function IngredientChecklist({
  ingredients,
  scale,
  onScaleChange,
}: IngredientChecklistProps): ReactNode {
  const { colors } = useTheme();
  const openSheet = useOpenSheet();
  const [checkedIndexes, setCheckedIndexes] = useState<number[]>([]);
  const scaledIngredients = scaleIngredients(ingredients, scale);
  const checkedTitles = scaledIngredients
    .filter((_, index) => checkedIndexes.includes(index))
    .map(({ text }) => text);
  const areAllChecked = checkedTitles.length === ingredients.length;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <CardLabel icon="basket-outline" title="Ingredients" />
        <Tabs tabs={SCALE_TABS} selectedValue={scale} onSelect={onScaleChange} />
      </View>
      {scaledIngredients.map((ingredient, index) => {
        const { text, group, isUnscaled } = ingredient;
        const isChecked = checkedIndexes.includes(index);
        return (
          <Fragment key={index}>
            {group && group !== ingredients[index - 1]?.group ? (
              <Text variant="detail" weight="semibold" color="muted" style={styles.group}>
                {group}
              </Text>
            ) : null}
            <Touchable
              role="checkbox"
              aria-label={isUnscaled ? `${text}, not scaled` : text}
              aria-checked={isChecked}
              style={[styles.row, { borderColor: colors.hairline }]}
              onPress={() =>
                setCheckedIndexes(
                  isChecked ? checkedIndexes.filter((other) => other !== index) : [...checkedIndexes, index],
                )
              }
            >
              <Icon
                name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'}
                size={25}
                color={isChecked ? 'accent' : 'muted'}
              />
              <View style={styles.text}>
                <IngredientText ingredient={ingredient} />
              </View>
            </Touchable>
          </Fragment>
        );
      })}
      <View style={styles.actions}>
        <Button
          label={areAllChecked ? 'Select none' : 'Select all'}
          style={styles.action}
          onPress={() => setCheckedIndexes(areAllChecked ? [] : [...ingredients.keys()])}
        />
        <Button
          label="Add to list"
          icon="playlist-plus"
          variant="tinted"
          disabled={checkedTitles.length === 0}
          style={styles.action}
          onPress={() =>
            openSheet(<AddToListSheet titles={checkedTitles} onAdded={() => setCheckedIndexes([])} />)
          }
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    marginBottom: SPACING.sm,
  },
  group: { marginTop: SPACING.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: TOUCH_TARGET_SIZE,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
  },
  text: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    marginTop: 'auto',
    paddingTop: SPACING.md,
  },
  action: { flexGrow: 1 },
});
