import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueueSheet } from './QueueList';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ArtworkImage } from '../../../components/music/ArtworkImage';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { usePlayerState } from '../../../hooks/music/usePlayer';
import { useOpenSheet } from '../../../hooks/ui/useSheets';

export function UpNextCard(): ReactNode {
  const openSheet = useOpenSheet();
  const entry = usePlayerState((state) => state.upNext[0]);
  const laterCount = usePlayerState((state) => state.upNextCount - 1);
  if (!entry) return null;
  return (
    <Touchable aria-label={`Up next, ${entry.title}`} onPress={() => openSheet(<QueueSheet />)}>
      <Card style={styles.card}>
        <ArtworkImage artwork={entry.artwork} size={56} />
        <View style={styles.titles}>
          <Text variant="label" color="muted">
            Up next
          </Text>
          <Text weight="semibold" numberOfLines={1}>
            {entry.title}
          </Text>
        </View>
        {laterCount > 0 ? <Text variant="detail" color="muted">{`${laterCount} more`}</Text> : null}
        <Icon name="chevron-right" color="muted" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 14, padding: 14 },
  titles: { flex: 1 },
});
