import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text, type TextProps } from '../../../components/Text';
import { useTimeSelector } from '../../../hooks/time/useNow';
import { formatSnapshotAge } from '../../../lib/home/cameraText';
import type { Snapshot } from '../../../services/home';

/** Fills its parent. Camera pictures are never written to the image cache. */
export function SnapshotView({ snapshot: { media } }: { snapshot: Snapshot }): ReactNode {
  return 'url' in media ? (
    <Image source={media.url} cachePolicy="none" style={StyleSheet.absoluteFill} />
  ) : (
    media.renderView()
  );
}

/** Renders nothing if the capture time is unknown. */
export function SnapshotAge({
  snapshot: { capturedAt },
  prefix = '',
  ...textProps
}: TextProps & { snapshot: Snapshot; prefix?: string }): ReactNode {
  const age = useTimeSelector(
    (now) => (capturedAt === null ? null : formatSnapshotAge(capturedAt, now.getTime())),
    'second',
  );
  return age ? (
    <Text isTabular {...textProps}>
      {prefix + age}
    </Text>
  ) : null;
}
