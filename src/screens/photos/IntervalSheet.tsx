import type { ReactNode } from 'react';

import { FieldGroup } from '../../components/FieldGroup';
import { SlideIntervalRow } from '../../components/photos/settingRows';
import { Sheet } from '../../components/Sheet';

export function IntervalSheet(): ReactNode {
  return (
    <Sheet title="Slideshow speed">
      <FieldGroup footer="For the photo frame, the screensaver and the Photos widget.">
        <SlideIntervalRow />
      </FieldGroup>
    </Sheet>
  );
}
