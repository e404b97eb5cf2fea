import type { ReactNode } from 'react';

import { usePlayerState } from '../../hooks/music/usePlayer';
import { joinDetails } from '../../lib/text';
import { ACCENT_COLORS } from '../../theme/palettes';
import { Chip } from '../Chip';
import { Text } from '../Text';

/** The screensaver's label for the track that is playing. */
export function NowPlayingChip(): ReactNode {
  const entry = usePlayerState(({ isPlaying, currentEntry }) => (isPlaying ? currentEntry : null));
  if (!entry) return null;
  return (
    <Chip icon="music-note" iconTint={ACCENT_COLORS.dark.pink}>
      <Text weight="medium" numberOfLines={1}>
        {joinDetails(entry.title, entry.subtitle)}
      </Text>
    </Chip>
  );
}
