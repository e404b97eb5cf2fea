import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { Text } from './Text';
import type { ColorRole } from '../theme/themes';

interface ItemLabelProps extends Pick<ViewProps, 'style'> {
  title: string;
  detail: string;
  titleColor?: ColorRole;
  detailColor?: ColorRole;
}

/** One line of title above one line of detail, for a row or a tile. */
export function ItemLabel({
  title,
  detail,
  titleColor,
  detailColor = 'muted',
  style,
}: ItemLabelProps): ReactNode {
  return (
    <View style={style}>
      <Text weight="semibold" color={titleColor} numberOfLines={1}>
        {title}
      </Text>
      <Text variant="detail" color={detailColor} numberOfLines={1}>
        {detail}
      </Text>
    </View>
  );
}
