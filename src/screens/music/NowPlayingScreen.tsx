import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { NowPlaying } from './player/NowPlaying';
import { ArtworkSurface } from '../../components/music/ArtworkSurface';
import { ScreenFrame } from '../../components/ScreenFrame';
import { useMusicSubscription } from '../../hooks/music/useMusicQueries';
import type { ScreenProps } from '../../navigation/types';
import { AREA_ACCENTS } from '../../theme/palettes';
import { ThemeScope } from '../../theme/ThemeProvider';
import { HEADER_HEIGHT, SPACING } from '../../theme/tokens';
import { useScreenLayout } from '../../theme/useScreenLayout';

export function NowPlayingScreen({ navigation }: ScreenProps<'NowPlaying'>): ReactNode {
  const { safeSize, margin } = useScreenLayout();
  const isSubscribed = useMusicSubscription().data;

  useEffect(() => {
    if (isSubscribed === false) navigation.goBack();
  }, [isSubscribed, navigation]);

  return (
    <ThemeScope accentName={AREA_ACCENTS.music} isDark>
      <ScreenFrame
        title="Now Playing"
        background={<ArtworkSurface style={StyleSheet.absoluteFill} />}
        onClose={() => navigation.goBack()}
      >
        <NowPlaying
          size={{ width: safeSize.width - SPACING.xl, height: safeSize.height - HEADER_HEIGHT - margin }}
        />
      </ScreenFrame>
    </ThemeScope>
  );
}
