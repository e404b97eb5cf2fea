import type { ReactNode } from 'react';

import { useBrowser } from './browserContext';
import { GroupHeading } from './GroupHeading';
import { PagedList } from './PagedList';
import { TileGrid } from './TileGrid';
import { useSectionItems } from '../../../hooks/music/useMusicQueries';
import { splitIntoChunks } from '../../../lib/lists';
import type { MusicSectionId } from '../../../lib/music/catalog';
import { SECTION_TITLES } from '../../../lib/music/descriptions';

export function SectionPane({ sectionId }: { sectionId: MusicSectionId }): ReactNode {
  const { columnCount } = useBrowser();
  const result = useSectionItems(sectionId);
  return (
    <PagedList
      result={result}
      data={splitIntoChunks(result.data ?? [], columnCount)}
      initialNumToRender={4}
      ListHeaderComponent={<GroupHeading title={SECTION_TITLES[sectionId]} />}
      renderItem={({ item }) => <TileGrid items={item} />}
    />
  );
}
