import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ItemLabel } from '../../components/ItemLabel';
import { ArtworkImage } from '../../components/music/ArtworkImage';
import { Touchable } from '../../components/Touchable';
import type { MusicMetadata } from '../../lib/music/catalog';
import { SPACING } from '../../theme/tokens';

export const TRACK_ROW_HEIGHT = 64;

interface TrackRowProps extends PropsWithChildren {
  track: MusicMetadata;
  isCurrent?: boolean;
  onPlay: () => void;
}

/** A song that plays when tapped. `children` are the controls at the end of the row. */
export function TrackRow({ track, isCurrent = false, onPlay, children }: TrackRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`Play ${track.title}`}
        aria-selected={isCurrent}
        accessibilityHint={track.subtitle}
        style={styles.summary}
        onPress={onPlay}
      >
        <ArtworkImage artwork={track.artwork} size={48} />
        <ItemLabel
          title={track.title}
          detail={track.subtitle}
          titleColor={isCurrent ? 'accent' : 'text'}
          style={styles.titles}
        />
      </Touchable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, height: TRACK_ROW_HEIGHT },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
});
