import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { getDishArtwork } from './dishArtwork';
import { Icon } from '../../components/Icon';
import type { RecipeListing } from '../../lib/recipes/recipe';
import { useServices } from '../../services/useServices';
import { applyOpacity } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeProvider';
import { RADIUS } from '../../theme/tokens';

interface RecipePhotoProps {
  listing: RecipeListing;
  height: number;
  style?: StyleProp<ViewStyle>;
}

/** The photo, over a drawn plate that shows while the photo is loading, missing or unreachable. */
export function RecipePhoto({ listing: { title, imageUrl }, height, style }: RecipePhotoProps): ReactNode {
  const { imageHeaders } = useServices().recipes;
  const { icon, accentName } = getDishArtwork(title);
  const color = useTheme().accents[accentName];
  const tint = applyOpacity(color, 0.14);
  const plateSize = Math.round(height * 0.74);
  const plateStyle = {
    width: plateSize,
    height: plateSize,
    borderWidth: plateSize / 10,
    borderColor: tint,
    backgroundColor: tint,
  };
  return (
    <View aria-hidden style={[styles.frame, { height, backgroundColor: tint }, style]}>
      <View style={[styles.plate, plateStyle]}>
        <Icon name={icon} size={Math.round(plateSize * 0.46)} tint={color} />
      </View>
      {imageUrl ? (
        <Image
          testID="recipe-photo"
          source={{ uri: imageUrl, headers: imageHeaders }}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  plate: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
