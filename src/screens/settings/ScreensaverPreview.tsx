import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PREVIEW_RADIUS } from './PreviewOption';
import { ClockFace } from '../../components/clock/ClockFace';
import { Icon } from '../../components/Icon';
import { AlbumCover } from '../../components/photos/AlbumCover';
import { CaptionScrim } from '../../components/photos/CaptionScrim';
import { useScreenSettings } from '../../hooks/settings/useScreenSettings';
import { useMeasuredSize } from '../../hooks/ui/useMeasuredSize';
import type { ScreenSettings } from '../../lib/settings/screenSettings';
import { BLACK } from '../../theme/palettes';
import { ThemeScope, useTheme } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';
import { useScreenLayout } from '../../theme/useScreenLayout';

interface ScreensaverPreviewProps extends PropsWithChildren, Pick<ScreenSettings, 'saverType'> {
  /** The literal colour of the clock screensaver's face. */
  tint?: string;
}

/** A miniature of a screensaver, with `children` drawn over it. */
export function ScreensaverPreview({ saverType, tint, children }: ScreensaverPreviewProps): ReactNode {
  const { colors } = useTheme();
  const { isPhone, isLandscape } = useScreenLayout();
  const { albumId } = useScreenSettings();
  const tabletHeight = isLandscape ? 240 : 200;
  const height = isPhone ? 130 : tabletHeight;
  const [{ width }, handleLayout] = useMeasuredSize({ width: height, height });

  return (
    <View
      aria-hidden
      style={[styles.preview, { height, borderColor: colors.control }]}
      onLayout={handleLayout}
    >
      <ThemeScope isDark>
        {saverType === 'clock' ? (
          <ClockFace
            isCentered
            hasDate={!isPhone}
            tint={tint}
            size={{ width: width * 0.7, height: height * 0.56 }}
          />
        ) : (
          <>
            {albumId === null ? (
              <Icon name="image-outline" size={28} color="muted" />
            ) : (
              <AlbumCover albumId={albumId} style={styles.cover} />
            )}
            <CaptionScrim fadeHeight={height / 3} style={styles.caption}>
              <ClockFace
                faceId="digital"
                hasDate={false}
                size={{ width: height * 0.6, height: height / 4 }}
              />
            </CaptionScrim>
          </>
        )}
      </ThemeScope>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: PREVIEW_RADIUS,
    overflow: 'hidden',
    backgroundColor: BLACK,
  },
  cover: { position: 'absolute', inset: 0 },
  caption: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.xs },
});
