import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { MusicBrowser } from './browse/MusicBrowser';
import { MiniPlayer } from './player/MiniPlayer';
import { NowPlaying } from './player/NowPlaying';
import { QueueList } from './player/QueueList';
import { UpNextCard } from './player/UpNextCard';
import { Card } from '../../components/Card';
import { CardLabel } from '../../components/CardLabel';
import { ArtworkSurface } from '../../components/music/ArtworkSurface';
import { PageFrame } from '../../components/PageFrame';
import { AccessGate } from '../../components/permissions/AccessGate';
import { StateCard } from '../../components/StateCard';
import { useMusicSubscription } from '../../hooks/music/useMusicQueries';
import { RADIUS, SPACING } from '../../theme/tokens';
import { useScreenLayout } from '../../theme/useScreenLayout';

function TabletLayout(): ReactNode {
  const { isLandscape, pageSize, gap, margin } = useScreenLayout();
  const padding = isLandscape ? 28 : 20;
  const playerSize = {
    width: Math.max(316, pageSize.width * 0.322),
    height: isLandscape ? pageSize.height - 2 * padding : 600,
  };
  return (
    <View style={[styles.columns, { gap: margin }]}>
      <View style={{ gap, width: playerSize.width + 2 * padding }}>
        <ArtworkSurface style={{ padding, borderRadius: RADIUS.card }}>
          <NowPlaying size={playerSize} />
        </ArtworkSurface>
        {isLandscape ? null : (
          <Card style={styles.queue}>
            <CardLabel icon="playlist-music" title="Up next" />
            <ScrollView>
              <QueueList />
            </ScrollView>
          </Card>
        )}
      </View>
      <View style={[styles.browser, { gap }]}>
        <MusicBrowser />
        {isLandscape ? <UpNextCard /> : null}
      </View>
    </View>
  );
}

function MusicContent(): ReactNode {
  const { isPhone, isLandscape, gap } = useScreenLayout();
  const subscription = useMusicSubscription();
  if (subscription.data === false)
    return (
      <StateCard
        icon="music-note"
        title="Subscription needed"
        message="Music plays from your Apple Music subscription."
      />
    );
  if (!isPhone) return <TabletLayout />;
  return (
    <View style={[isLandscape ? styles.columns : styles.browser, { gap }]}>
      <MusicBrowser />
      <MiniPlayer />
    </View>
  );
}

export function MusicPage(): ReactNode {
  return (
    <PageFrame title="Music">
      <AccessGate
        permission="music"
        pageId="music"
        icon="music-note"
        title="Play your music here"
        message="Sconce needs access to play your Apple Music playlists, albums and radio."
        unsupportedMessage="Music plays from Apple Music, on an iPad or iPhone."
      >
        <MusicContent />
      </AccessGate>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  browser: { flex: 1 },
  queue: { flex: 1, gap: SPACING.sm, paddingRight: 0, paddingBottom: 0 },
});
