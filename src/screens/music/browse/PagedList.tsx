import type { ReactNode } from 'react';
import { FlatList, type FlatListProps } from 'react-native';

import { RequestPlaceholder } from './RequestPlaceholder';
import { StateMessage } from '../../../components/StateCard';
import type { PagedItems } from '../../../hooks/music/useMusicQueries';

function ListFooter({ result }: { result: PagedItems }): ReactNode {
  if (!result.data || result.hasNextPage) return <RequestPlaceholder result={result} isInline />;
  if (result.data.length > 0) return null;
  return (
    <StateMessage icon="music-note-off" title="Nothing to play" message="Add some songs in Apple Music." />
  );
}

/** A virtualised list that requests the next page of `result` as its end comes near. */
export function PagedList<Row>({ result, ...props }: FlatListProps<Row> & { result: PagedItems }): ReactNode {
  return (
    <FlatList
      testID="music-list"
      keyExtractor={(_row, index) => String(index)}
      windowSize={5}
      onEndReached={result.loadNextPage}
      ListFooterComponent={<ListFooter result={result} />}
      {...props}
    />
  );
}
