import type { ReactNode } from 'react';

import { ScreensaverPreview } from './ScreensaverPreview';
import { DateTimeInput } from '../../components/DateTimeInput';
import { FieldRow } from '../../components/FieldRow';
import { RowGroup, FieldSection } from '../../components/RowGroup';
import { SliderRow } from '../../components/SliderRow';
import { ToggleRow } from '../../components/ToggleRow';
import { useScreenSettings, useUpdateScreenSettings } from '../../hooks/settings/useScreenSettings';
import { DIM_LEVEL_RANGE } from '../../lib/settings/screenSettings';
import { formatPercentage } from '../../lib/text';
import { getTimeOfDay, parseTimeOfDay } from '../../lib/time/timeOfDay';
import { NIGHT_TINT } from '../../theme/palettes';
import { DimOverlay } from '../screensaver/DimOverlay';

export function NightSection(): ReactNode {
  const settings = useScreenSettings();
  const updateSettings = useUpdateScreenSettings();
  const footer =
    settings.dimStart === settings.dimEnd
      ? 'Night dimming is off, because it starts and ends at the same time.'
      : 'Between these times the resting display dims. Choose the same time for both to turn this off.';

  const renderTimeRow = (label: string, field: 'dimStart' | 'dimEnd'): ReactNode => (
    <FieldRow label={label}>
      <DateTimeInput
        label={label}
        mode="time"
        value={parseTimeOfDay(settings[field])}
        onChange={(date) => updateSettings({ [field]: getTimeOfDay(date) })}
      />
    </FieldRow>
  );

  return (
    <>
      <FieldSection title="Preview">
        <ScreensaverPreview
          saverType={settings.hasNightClock ? 'clock' : settings.saverType}
          tint={settings.hasNightClock ? NIGHT_TINT : undefined}
        >
          <DimOverlay />
        </ScreensaverPreview>
      </FieldSection>
      <RowGroup title="Dim at night" footer={footer}>
        {renderTimeRow('From', 'dimStart')}
        {renderTimeRow('Until', 'dimEnd')}
        <SliderRow
          label="Brightness"
          {...DIM_LEVEL_RANGE}
          value={settings.dimLevel}
          formatValue={formatPercentage}
          onChange={(dimLevel) => updateSettings({ dimLevel })}
        />
        <ToggleRow
          label="Red night clock"
          detail="On black, with your next alarm"
          isOn={settings.hasNightClock}
          onChange={(hasNightClock) => updateSettings({ hasNightClock })}
        />
      </RowGroup>
    </>
  );
}
