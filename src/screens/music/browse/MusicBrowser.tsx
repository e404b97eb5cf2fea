import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { BrowserContext, TILE_GAP, type BrowserRoute } from './browserContext';
import { CollectionPane } from './CollectionPane';
import { OverviewPane } from './OverviewPane';
import { RequestPlaceholder } from './RequestPlaceholder';
import { SearchPane } from './SearchPane';
import { SectionPane } from './SectionPane';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Tabs } from '../../../components/Tabs';
import { useMusicSubscription } from '../../../hooks/music/useMusicQueries';
import { useMeasuredSize } from '../../../hooks/ui/useMeasuredSize';
import { VisibilityScope } from '../../../hooks/ui/visibility';
import { countFittingItems, divideLength } from '../../../lib/geometry';
import { LIBRARY_SECTION_IDS, RADIO_SECTION_IDS } from '../../../lib/music/catalog';
import { SPACING } from '../../../theme/tokens';
import { useScreenLayout } from '../../../theme/useScreenLayout';

const TABS = [
  { value: 'library', label: 'Library' },
  { value: 'radio', label: 'Radio' },
  { value: 'search', label: 'Search', icon: 'magnify' },
] as const;

type TabValue = (typeof TABS)[number]['value'];

/** A covered pane stays mounted, so that Back returns to its scroll position and search text. */
function PaneLayer({ isTop, children }: PropsWithChildren<{ isTop: boolean }>): ReactNode {
  return (
    <View aria-hidden={!isTop} style={[StyleSheet.absoluteFill, isTop ? null : styles.covered]}>
      <VisibilityScope isVisible={isTop}>{children}</VisibilityScope>
    </View>
  );
}

/** The tabs, and a stack of panes that leaves the player in view. */
export function MusicBrowser(): ReactNode {
  const { isLandscapePhone, isPhone, isLandscape, pageSize, gap } = useScreenLayout();
  const subscription = useMusicSubscription();
  const [{ width }, onLayout] = useMeasuredSize({ ...pageSize, width: pageSize.width * (isPhone ? 1 : 0.6) });
  const [tab, setTab] = useState<TabValue>('library');
  const [routes, setRoutes] = useState<BrowserRoute[]>([]);
  const columnCount = countFittingItems(width, isLandscapePhone ? 104 : 136, TILE_GAP);
  const tileSize = Math.floor(divideLength(width, columnCount, TILE_GAP));
  // In landscape the albums are scrolled out of view, and nothing else shows that they exist.
  const hasAlbumsButton = isLandscape && tab === 'library' && routes.length === 0 && subscription.data;

  const selectTab = (value: TabValue): void => {
    setTab(value);
    setRoutes([]);
  };
  const pushRoute = (route: BrowserRoute): void => {
    Keyboard.dismiss();
    setRoutes([...routes, route]);
  };

  return (
    <View style={[styles.fill, { gap }]} onLayout={onLayout}>
      <View style={styles.toolbar}>
        {routes.length > 0 ? (
          <IconButton icon="arrow-left" label="Back" onPress={() => setRoutes(routes.slice(0, -1))} />
        ) : null}
        <View style={styles.fill}>
          <Tabs<TabValue> tabs={TABS} selectedValue={tab} onSelect={selectTab} />
        </View>
        {hasAlbumsButton ? (
          <Button label="Albums" icon="album" onPress={() => pushRoute({ sectionId: 'albums' })} />
        ) : null}
      </View>
      <View style={styles.fill}>
        {subscription.data ? (
          <BrowserContext key={tab} value={{ columnCount, tileSize, pushRoute }}>
            <PaneLayer isTop={routes.length === 0}>
              {tab === 'search' ? (
                <SearchPane />
              ) : (
                <OverviewPane sectionIds={tab === 'library' ? LIBRARY_SECTION_IDS : RADIO_SECTION_IDS} />
              )}
            </PaneLayer>
            {routes.map((route, index) => (
              <PaneLayer key={index} isTop={index === routes.length - 1}>
                {'sectionId' in route ? <SectionPane {...route} /> : <CollectionPane {...route} />}
              </PaneLayer>
            ))}
          </BrowserContext>
        ) : (
          <RequestPlaceholder result={subscription} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  toolbar: { flexDirection: 'row', gap: SPACING.sm },
  covered: { opacity: 0, pointerEvents: 'none' },
});
