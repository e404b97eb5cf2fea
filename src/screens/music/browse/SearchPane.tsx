import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { GroupHeading } from './GroupHeading';
import { RequestPlaceholder } from './RequestPlaceholder';
import { SongRow } from './SongRow';
import { TileGrid } from './TileGrid';
import { SearchField } from '../../../components/SearchField';
import { StateCard } from '../../../components/StateCard';
import { useMusicSearch } from '../../../hooks/music/useMusicQueries';
import { useSearchQuery } from '../../../hooks/ui/useSearchQuery';
import { MUSIC_KINDS } from '../../../lib/music/catalog';
import { KIND_LABELS } from '../../../lib/music/descriptions';
import { SPACING } from '../../../theme/tokens';

function SearchResults({ query }: { query: string }): ReactNode {
  const result = useMusicSearch(query);
  const matches = result.data;
  if (!matches) return <RequestPlaceholder result={result} />;
  if (matches.length === 0)
    return (
      <StateCard
        icon="magnify"
        title="No results"
        message={`Nothing matches “${query}”. Check the spelling.`}
      />
    );

  return (
    <ScrollView
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    >
      {MUSIC_KINDS.map((kind) => {
        const items = matches.filter((item) => item.kind === kind);
        return items.length === 0 ? null : (
          <View key={kind}>
            <GroupHeading title={`${KIND_LABELS[kind]}s`} />
            {kind === 'song' ? (
              items.map((song, index) => <SongRow key={song.id} song={song} songs={items} index={index} />)
            ) : (
              <TileGrid items={items} />
            )}
          </View>
        );
      })}
    </ScrollView>
  );
}

export function SearchPane(): ReactNode {
  const [text, setText] = useState('');
  const { query, error } = useSearchQuery(text);
  return (
    <View style={styles.pane}>
      <SearchField label="Songs, albums and artists" value={text} error={error} onChangeText={setText} />
      {query ? (
        <SearchResults query={query} />
      ) : (
        <StateCard
          icon="magnify"
          title="Find something to play"
          message="Search your library and all of Apple Music."
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ pane: { flex: 1, gap: SPACING.md } });
