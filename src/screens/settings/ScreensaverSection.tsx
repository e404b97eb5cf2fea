import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PreviewOption } from './PreviewOption';
import { ScreensaverPreview } from './ScreensaverPreview';
import { AlbumRow, SlideIntervalRow } from '../../components/photos/settingRows';
import { RowGroup, FieldSection } from '../../components/RowGroup';
import { SliderRow } from '../../components/SliderRow';
import { useScreenSettings, useUpdateScreenSettings } from '../../hooks/settings/useScreenSettings';
import { IDLE_MIN_RANGE } from '../../lib/settings/screenSettings';

const SAVER_OPTIONS = [
  { value: 'clock', label: 'Clock' },
  { value: 'photos', label: 'Photos' },
] as const;

export function ScreensaverSection(): ReactNode {
  const { saverType, idleMin } = useScreenSettings();
  const updateSettings = useUpdateScreenSettings();
  return (
    <>
      <FieldSection title="Show">
        <View role="radiogroup" aria-label="Screensaver" style={styles.options}>
          {SAVER_OPTIONS.map(({ value, label }) => (
            <PreviewOption
              key={value}
              label={label}
              isSelected={saverType === value}
              onPress={() => updateSettings({ saverType: value })}
            >
              <ScreensaverPreview saverType={value} />
            </PreviewOption>
          ))}
        </View>
      </FieldSection>
      {saverType === 'photos' ? (
        <RowGroup
          title="Slideshow"
          footer="Until you choose an album with photos in it, the clock shows instead."
        >
          <AlbumRow />
          <SlideIntervalRow />
        </RowGroup>
      ) : null}
      <RowGroup title="Timing" footer="A profile with a PIN locks when its screensaver starts.">
        <SliderRow
          label="Start after"
          {...IDLE_MIN_RANGE}
          value={idleMin}
          formatValue={(minutes) => `${minutes} min`}
          onChange={(minutes) => updateSettings({ idleMin: minutes })}
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({ options: { flexDirection: 'row' } });
