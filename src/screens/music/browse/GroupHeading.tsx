import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { SPACING } from '../../../theme/tokens';

export function GroupHeading({ title, onSeeAll }: { title: string; onSeeAll?: () => void }): ReactNode {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="heading" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      {onSeeAll ? (
        <Touchable aria-label={`See all, ${title}`} style={styles.link} onPress={onSeeAll}>
          <Text color="accent" weight="medium">
            See all
          </Text>
        </Touchable>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', height: 50 },
  title: { flex: 1 },
  link: { alignSelf: 'stretch', justifyContent: 'center', paddingLeft: SPACING.lg },
});
