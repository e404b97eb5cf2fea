import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBrowser } from './browserContext';
import { PagedList } from './PagedList';
import { SongRow } from './SongRow';
import { Button } from '../../../components/Button';
import { ArtworkImage } from '../../../components/music/ArtworkImage';
import { Text } from '../../../components/Text';
import { useTracks } from '../../../hooks/music/useMusicQueries';
import { useRunPlayerCommand } from '../../../hooks/music/usePlayer';
import type { MusicItem } from '../../../lib/music/catalog';
import { KIND_LABELS } from '../../../lib/music/descriptions';
import { SPACING } from '../../../theme/tokens';

function CollectionHeader({ collection, isEmpty }: { collection: MusicItem; isEmpty: boolean }): ReactNode {
  const { columnCount, tileSize } = useBrowser();
  const runCommand = useRunPlayerCommand();
  const { title, subtitle, kind, artwork } = collection;
  const isWide = columnCount > 3;
  const playCollection = (isShuffled: boolean): void =>
    runCommand((player) => player.playItem(collection, isShuffled));
  const buttonProps = { disabled: isEmpty, style: styles.button };

  const buttons = (
    <View style={styles.buttons}>
      <Button
        {...buttonProps}
        label="Play"
        aria-label={`Play all of ${title}`}
        icon="play"
        variant="primary"
        onPress={() => playCollection(false)}
      />
      <Button
        {...buttonProps}
        label="Shuffle"
        aria-label={`Shuffle ${title}`}
        icon="shuffle-variant"
        onPress={() => playCollection(true)}
      />
    </View>
  );

  return (
    <View style={styles.header}>
      <View style={styles.summary}>
        <ArtworkImage artwork={artwork} size={isWide ? tileSize : 124} />
        <View style={styles.titles}>
          <Text variant="label" color="accent">
            {KIND_LABELS[kind]}
          </Text>
          <Text role="heading" variant="title" numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text color="muted" numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
          {isWide ? buttons : null}
        </View>
      </View>
      {isWide ? null : buttons}
    </View>
  );
}

/** An album or a playlist, with its songs. */
export function CollectionPane({ collection }: { collection: MusicItem }): ReactNode {
  const result = useTracks(collection.id);
  const songs = result.data ?? [];
  return (
    <PagedList
      result={result}
      data={songs}
      ListHeaderComponent={<CollectionHeader collection={collection} isEmpty={result.data?.length === 0} />}
      renderItem={({ item, index }) => <SongRow song={item} songs={songs} index={index} />}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  titles: { flex: 1, gap: 2 },
  buttons: { flexDirection: 'row', gap: SPACING.md, maxWidth: 400, marginTop: 14 },
  button: { flex: 1 },
});
