import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PageAccessories } from './PageAccessories';
import { PAGE_REGISTRY } from './pageRegistry';
import { PageAccessoriesContext, PageFrame } from '../../components/PageFrame';
import { RenderErrorCard, RetryBoundary } from '../../components/RetryBoundary';
import { useBackgroundLongPress } from '../../hooks/ui/useBackgroundLongPress';
import { VisibilityScope } from '../../hooks/ui/visibility';
import type { PageId } from '../../lib/pages/pageIds';
import { ThemeScope } from '../../theme/ThemeProvider';
import { useOpenLayoutEditor } from '../layoutEditor/useOpenLayoutEditor';

function PageContent({ pageId }: { pageId: PageId }): ReactNode {
  const { title, accentName, isDark, Page } = PAGE_REGISTRY[pageId];
  const renderFallback = (onRetry: () => void): ReactNode => (
    <PageFrame title={title}>
      <RenderErrorCard onRetry={onRetry} />
    </PageFrame>
  );

  return (
    <ThemeScope accentName={accentName} isDark={isDark}>
      <PageAccessoriesContext value={<PageAccessories pageId={pageId} />}>
        <RetryBoundary renderFallback={renderFallback}>
          <Page />
        </RetryBoundary>
      </PageAccessoriesContext>
    </ThemeScope>
  );
}

interface PageSlotProps {
  pageId: PageId;
  isSelected: boolean;
  isAdjacent: boolean;
}

/** Mounts its page once that page is selected or adjacent, and then keeps it with its state. */
export function PageSlot({ pageId, isSelected, isAdjacent }: PageSlotProps): ReactNode {
  const [isMounted, setIsMounted] = useState(isSelected);
  if (!isMounted && (isSelected || isAdjacent)) setIsMounted(true);
  const openLayoutEditor = useOpenLayoutEditor();
  const longPressProps = useBackgroundLongPress(() => openLayoutEditor());

  return (
    <View testID={`page-${pageId}`} aria-hidden={!isSelected} style={styles.slot} {...longPressProps}>
      <VisibilityScope isVisible={isSelected}>
        {isMounted ? <PageContent pageId={pageId} /> : null}
      </VisibilityScope>
    </View>
  );
}

const styles = StyleSheet.create({ slot: { width: '100%', height: '100%', overflow: 'hidden' } });
