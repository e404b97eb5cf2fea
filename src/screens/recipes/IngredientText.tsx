import type { ReactNode } from 'react';

import { Text, type TextProps } from '../../components/Text';
import { getLeadingQuantity, type ScaledIngredient } from '../../lib/recipes/scaleIngredients';

interface IngredientTextProps extends Pick<TextProps, 'size' | 'color'> {
  ingredient: ScaledIngredient;
}

export function IngredientText({
  ingredient: { text, isUnscaled },
  ...textProps
}: IngredientTextProps): ReactNode {
  const quantity = getLeadingQuantity(text);
  return (
    <>
      <Text {...textProps}>
        <Text {...textProps} weight="semibold">
          {quantity}
        </Text>
        {text.slice(quantity.length)}
      </Text>
      {isUnscaled ? (
        <Text variant="caption" color="attention">
          Not scaled
        </Text>
      ) : null}
    </>
  );
}
