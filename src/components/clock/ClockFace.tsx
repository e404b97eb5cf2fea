import type { ComponentType, ReactNode } from 'react';

import { AnalogueFace, MinimalFace } from './faces/dialFaces';
import { DigitalFace } from './faces/DigitalFace';
import type { FacePalette, FaceProps } from './faces/faceProps';
import { FlipFace } from './faces/FlipFace';
import { StackedFace } from './faces/StackedFace';
import { WordsFace } from './faces/WordsFace';
import { useLocale } from '../../hooks/settings/useLocale';
import { useScreenSettings } from '../../hooks/settings/useScreenSettings';
import { useNow } from '../../hooks/time/useNow';
import type { ClockFaceId } from '../../lib/clock/identifiers';
import { applyOpacity } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeProvider';

export const CLOCK_FACES: Record<ClockFaceId, { name: string; Face: ComponentType<FaceProps> }> = {
  digital: { name: 'Light', Face: DigitalFace },
  stacked: { name: 'Bold', Face: StackedFace },
  analogue: { name: 'Analogue', Face: AnalogueFace },
  minimal: { name: 'Minimal', Face: MinimalFace },
  flip: { name: 'Flip', Face: FlipFace },
  words: { name: 'Words', Face: WordsFace },
};

interface ClockFaceProps extends Pick<FaceProps, 'size' | 'hasDate' | 'isCentered'> {
  /** Defaults to the active profile's face. */
  faceId?: ClockFaceId;
  /** Draws the whole face in this literal colour. */
  tint?: string;
}

/** The current time, as large as `size` allows. It renders once a minute and never animates. */
export function ClockFace({ faceId, tint, ...layoutProps }: ClockFaceProps): ReactNode {
  const now = useNow();
  const locale = useLocale();
  const { colors } = useTheme();
  const { clockFaceId } = useScreenSettings();
  const { Face } = CLOCK_FACES[faceId ?? clockFaceId];
  const palette: FacePalette = tint
    ? { primary: tint, secondary: tint, accent: tint, panel: applyOpacity(tint, 0.12) }
    : { primary: colors.text, secondary: colors.muted, accent: colors.accent, panel: colors.control };
  return <Face {...layoutProps} now={now} locale={locale} palette={palette} />;
}
