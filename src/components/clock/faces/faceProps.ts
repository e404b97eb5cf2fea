import type { Size } from '../../../lib/geometry';
import type { TimeFormat } from '../../../lib/time/format';

export type FacePalette = Record<'primary' | 'secondary' | 'accent' | 'panel', string>;

export interface FaceProps {
  size: Size;
  hasDate: boolean;
  /** Centres the digital face, which otherwise starts at the left edge. The other faces are always centred. */
  isCentered?: boolean;
  now: Date;
  locale: TimeFormat;
  palette: FacePalette;
}
