import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PageIndicator } from './PageIndicator';
import { PageSlot } from './PageSlot';
import { useEnabledPageIds, useSelectedPageIndex, useSelectPage } from '../../hooks/pages/usePages';
import { useServices } from '../../services/useServices';

export function PagerScreen(): ReactNode {
  const { PagerView } = useServices();
  const pageIds = useEnabledPageIds();
  const selectedIndex = useSelectedPageIndex();
  const selectPage = useSelectPage();
  // Adjacent pages mount in a background render, so they delay neither launch nor a page turn.
  const preloadIndex = useDeferredValue(selectedIndex, Infinity);

  const selectPageIndex = (pageIndex: number): void => {
    const pageId = pageIds[pageIndex];
    if (pageId) selectPage(pageId);
  };

  return (
    <View style={styles.screen}>
      {/* The native pager loses its position when its children change, so a new page list gets a new pager. */}
      <PagerView key={pageIds.join()} pageIndex={selectedIndex} onPageIndexChange={selectPageIndex}>
        {pageIds.map((pageId, index) => (
          <PageSlot
            key={pageId}
            pageId={pageId}
            isSelected={index === selectedIndex}
            isAdjacent={Math.abs(index - preloadIndex) <= 1}
          />
        ))}
      </PagerView>
      <PageIndicator pageIds={pageIds} selectedIndex={selectedIndex} onSelect={selectPage} />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
