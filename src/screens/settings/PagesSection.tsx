import type { ReactNode } from 'react';

import { FIELD_ROW_HEIGHT } from '../../components/FieldRow';
import { IconDisc } from '../../components/IconDisc';
import { ReorderableList } from '../../components/ReorderableList';
import { RowGroup } from '../../components/RowGroup';
import { ToggleRow } from '../../components/ToggleRow';
import { useEnabledPageIds, useSetPageEnabled } from '../../hooks/pages/usePages';
import { useActiveProfile, useUpdateActiveProfile } from '../../hooks/profiles/useActiveProfile';
import { moveItem } from '../../lib/lists';
import type { PageId } from '../../lib/pages/pageIds';
import { getOrderedPageIds } from '../../lib/pages/pageOrder';
import { PAGE_REGISTRY } from '../pager/pageRegistry';

export function PagesSection(): ReactNode {
  const pageIds = getOrderedPageIds(useActiveProfile());
  const enabledPages = useEnabledPageIds();
  const setPageEnabled = useSetPageEnabled();
  const updateProfile = useUpdateActiveProfile();

  const renderPageRow = (pageId: PageId): ReactNode => {
    const { title, icon, accentName } = PAGE_REGISTRY[pageId];
    const isOn = enabledPages.includes(pageId);
    const isLastEnabled = isOn && enabledPages.length === 1;
    return (
      <ToggleRow
        label={title}
        leading={<IconDisc icon={icon} fill={accentName ?? 'blue'} />}
        isOn={isOn}
        disabled={isLastEnabled}
        onChange={(isEnabled) => setPageEnabled(pageId, isEnabled)}
      />
    );
  };

  return (
    <RowGroup title="Your pages" footer="Drag a handle to change the order. One page always stays on.">
      <ReorderableList
        items={pageIds}
        rowHeight={FIELD_ROW_HEIGHT}
        getKey={(pageId) => pageId}
        getLabel={(pageId) => PAGE_REGISTRY[pageId].title}
        renderItem={renderPageRow}
        onMove={(fromIndex, toIndex) =>
          updateProfile({ enabledPages, pageOrder: moveItem(pageIds, fromIndex, toIndex) })
        }
      />
    </RowGroup>
  );
}
