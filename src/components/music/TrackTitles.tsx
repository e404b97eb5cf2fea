import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SECONDARY_TEXT_OPACITY } from '../../theme/artworkGradient';
import { Text, type TextProps } from '../Text';

/** Secondary text on an `ArtworkSurface`, where the muted colour has too little contrast. */
export function DimmedText(props: TextProps): ReactNode {
  return <Text numberOfLines={1} style={{ opacity: SECONDARY_TEXT_OPACITY }} {...props} />;
}

interface TrackTitlesProps extends Pick<TextProps, 'align'> {
  title: string;
  subtitle: string;
  isLarge?: boolean;
}

export function TrackTitles({ title, subtitle, align, isLarge = false }: TrackTitlesProps): ReactNode {
  return (
    <View>
      <Text variant={isLarge ? 'title' : 'body'} weight="semibold" align={align} numberOfLines={1}>
        {title}
      </Text>
      {subtitle ? (
        <DimmedText variant={isLarge ? 'body' : 'detail'} align={align}>
          {subtitle}
        </DimmedText>
      ) : null}
    </View>
  );
}
