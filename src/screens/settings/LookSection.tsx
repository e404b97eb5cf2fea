import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThemePicker } from './ThemePicker';
import { FieldRow } from '../../components/FieldRow';
import { AlbumRow } from '../../components/photos/settingRows';
import { RowGroup, FieldSection } from '../../components/RowGroup';
import { SliderRow } from '../../components/SliderRow';
import { SwatchPicker } from '../../components/SwatchPicker';
import { ToggleRow } from '../../components/ToggleRow';
import { useActiveProfile, useUpdateActiveProfile } from '../../hooks/profiles/useActiveProfile';
import { useLocale } from '../../hooks/settings/useLocale';
import { useUpdateScreenSettings } from '../../hooks/settings/useScreenSettings';
import { ACCENT_NAMES, MAX_FONT_SCALE, MIN_FONT_SCALE } from '../../lib/appearance/appearance';
import { formatPercentage } from '../../lib/text';
import { useTheme } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';

export function LookSection(): ReactNode {
  const profile = useActiveProfile();
  const { accents, accentName, background } = useTheme();
  const { uses24HourClock } = useLocale();
  const updateProfile = useUpdateActiveProfile();
  const updateSettings = useUpdateScreenSettings();

  return (
    <>
      <FieldSection title="Theme">
        <ThemePicker
          selectedThemeId={profile.themeId}
          onSelect={(themeId) => updateProfile({ themeId, accentName: null })}
        />
      </FieldSection>
      {background === 'photo' ? (
        <RowGroup footer="The album’s newest photo is your background. The screensaver and the Photos widget use the same album.">
          <AlbumRow />
        </RowGroup>
      ) : null}
      <RowGroup footer={`This look belongs to ${profile.name}. Each person can choose their own.`}>
        <View style={styles.accentRow}>
          <FieldRow label="Accent colour" />
          <View style={styles.swatches}>
            <SwatchPicker
              label="Accent colour"
              names={ACCENT_NAMES}
              fills={accents}
              selectedName={accentName}
              onSelect={(name) => updateProfile({ accentName: name })}
            />
          </View>
        </View>
        <SliderRow
          label="Text size"
          minimum={MIN_FONT_SCALE}
          maximum={MAX_FONT_SCALE}
          step={0.05}
          value={profile.fontScale}
          formatValue={formatPercentage}
          onChange={(fontScale) => updateProfile({ fontScale })}
        />
        <ToggleRow
          label="24-hour time"
          isOn={uses24HourClock}
          onChange={(isOn) => updateSettings({ uses24HourClock: isOn })}
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  accentRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  swatches: { paddingHorizontal: SPACING.md, paddingBottom: 7 },
});
