import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useBrowser } from './browserContext';
import { GroupHeading } from './GroupHeading';
import { RequestPlaceholder } from './RequestPlaceholder';
import { TileGrid } from './TileGrid';
import { StateCard } from '../../../components/StateCard';
import { useSectionPreviews } from '../../../hooks/music/useMusicQueries';
import type { MusicSectionId } from '../../../lib/music/catalog';
import { SECTION_TITLES } from '../../../lib/music/descriptions';

/** One row of each section. The rows do not scroll sideways, so a swipe still turns the page. */
export function OverviewPane({ sectionIds }: { sectionIds: readonly MusicSectionId[] }): ReactNode {
  const { columnCount, pushRoute } = useBrowser();
  const results = useSectionPreviews(sectionIds);

  if (results.every(({ data }) => !data)) {
    const isError = results.every((result) => result.isError);
    const retryRequest = (): void => results.forEach((result) => result.retryRequest());
    return <RequestPlaceholder result={{ data: undefined, isError, retryRequest }} />;
  }
  if (results.every(({ data }) => data?.items.length === 0))
    return (
      <StateCard
        icon="music-box-multiple"
        title="Nothing here yet"
        message="Search for something to play, or add albums and playlists in Apple Music."
      />
    );

  return (
    <ScrollView>
      {sectionIds.map((sectionId, index) => {
        const result = results[index];
        const items = result?.data?.items;
        if (!result || items?.length === 0) return null;
        const hasMore = items && items.length > columnCount;
        return (
          <View key={sectionId}>
            <GroupHeading
              title={SECTION_TITLES[sectionId]}
              onSeeAll={hasMore ? () => pushRoute({ sectionId }) : undefined}
            />
            {items ? (
              <TileGrid items={items.slice(0, columnCount)} />
            ) : (
              <RequestPlaceholder result={result} isInline />
            )}
          </View>
        );
      })}
    </ScrollView>
  );
}
