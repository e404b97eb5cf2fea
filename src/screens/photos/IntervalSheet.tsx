import type { ReactNode } from 'react';

import { SlideIntervalRow } from '../../components/photos/settingRows';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';

export function IntervalSheet(): ReactNode {
  return (
    <Sheet title="Slideshow speed">
      <RowGroup footer="For the photo frame, the screensaver and the Photos widget.">
        <SlideIntervalRow />
      </RowGroup>
    </Sheet>
  );
}
