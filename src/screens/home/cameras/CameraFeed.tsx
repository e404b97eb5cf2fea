import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SnapshotAge, SnapshotView } from './SnapshotView';
import { StreamPlayer } from './StreamPlayer';
import { RetryButton } from '../../../components/RetryButton';
import { Text } from '../../../components/Text';
import type { CameraFeed } from '../../../hooks/home/useCameraMedia';
import { WHITE } from '../../../theme/palettes';
import { SCRIM_COLOR } from '../homeColors';

/** The stream, or the last snapshot dimmed, so that it cannot be mistaken for live video. */
export function FeedPicture({ stream, snapshot, failStream }: CameraFeed): ReactNode {
  if (stream.status === 'live')
    return 'url' in stream.media ? (
      <StreamPlayer url={stream.media.url} onError={failStream} />
    ) : (
      stream.media.renderView()
    );
  return snapshot ? (
    <>
      <SnapshotView snapshot={snapshot} />
      <View style={styles.scrim} />
    </>
  ) : null;
}

export function FeedStatus({ stream, snapshot, retryStream }: CameraFeed): ReactNode {
  switch (stream.status) {
    case 'live':
      return null;
    case 'connecting':
      return (
        <>
          <ActivityIndicator size="large" color={WHITE} />
          <Text>Connecting…</Text>
        </>
      );
    case 'failed':
      return (
        <>
          <Text role="alert" variant="heading" align="center">
            Live video isn’t available
          </Text>
          {snapshot ? <SnapshotAge snapshot={snapshot} prefix="Last picture · " /> : null}
          <RetryButton onPress={retryStream} />
        </>
      );
  }
}

const styles = StyleSheet.create({ scrim: { flex: 1, backgroundColor: SCRIM_COLOR } });
