import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { RecipePhoto } from './RecipePhoto';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getAttribution } from '../../lib/recipes/attribution';
import type { RecipeListing } from '../../lib/recipes/recipe';
import { RADIUS, SPACING } from '../../theme/tokens';
import { useScreenLayout } from '../../theme/useScreenLayout';

const THUMBNAIL_SIZE = 68;

/** A photo card on a tablet, and a row with a thumbnail on a phone. */
export function RecipeTile({ listing, width }: { listing: RecipeListing; width: number }): ReactNode {
  const navigation = useNavigation();
  const { isPhone } = useScreenLayout();
  const { sourceName } = getAttribution(listing.id);
  const openRecipe = (): void => {
    Keyboard.dismiss();
    navigation.navigate('RecipeOverview', { listing });
  };
  return (
    <Touchable
      aria-label={listing.title}
      accessibilityHint={`From ${sourceName}`}
      style={{ width }}
      onPress={openRecipe}
    >
      <Card style={[styles.card, isPhone ? styles.row : null]}>
        <RecipePhoto
          listing={listing}
          height={isPhone ? THUMBNAIL_SIZE : Math.round(width * 0.68)}
          style={isPhone ? styles.thumbnail : null}
        />
        <View style={styles.text}>
          <Text weight="semibold" numberOfLines={2}>
            {listing.title}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {sourceName}
          </Text>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 0, borderRadius: RADIUS.tile },
  row: { flexDirection: 'row', alignItems: 'center' },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    margin: SPACING.sm,
    marginRight: 0,
    borderRadius: RADIUS.tile - SPACING.sm,
  },
  text: { flexShrink: 1, gap: 2, padding: SPACING.md },
});
