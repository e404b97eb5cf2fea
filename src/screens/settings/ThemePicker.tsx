import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { PREVIEW_RADIUS, PreviewOption } from './PreviewOption';
import { Text } from '../../components/Text';
import { useLocale } from '../../hooks/settings/useLocale';
import { useNow } from '../../hooks/time/useNow';
import { THEME_IDS, type ThemeId } from '../../lib/appearance/appearance';
import { getClockParts } from '../../lib/time/format';
import { ThemeProvider, useTheme } from '../../theme/ThemeProvider';
import { THEME_DEFINITIONS } from '../../theme/themes';
import { SPACING } from '../../theme/tokens';
import { useScreenLayout } from '../../theme/useScreenLayout';

function LandscapeIllustration(): ReactNode {
  return (
    <LinearGradient colors={['#4A3373', '#B04F86', '#FFAE7C']} style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 160 100" preserveAspectRatio="xMidYMid slice">
        <Circle cx={120} cy={38} r={9} fill="#FFF1CF" />
        <Path d="M0 62 28 50 58 60 92 46 128 58 160 48V100H0Z" fill="#8A4F84" />
        <Path d="M0 78 40 66 84 78 124 68 160 76V100H0Z" fill="#35264F" />
      </Svg>
    </LinearGradient>
  );
}

function ThemePreview(): ReactNode {
  const { gradient, colors, background, scheme } = useTheme();
  const { isPhone } = useScreenLayout();
  const { hours, minutes } = getClockParts(useNow(), useLocale());
  const cardStyle = { backgroundColor: scheme === 'light' ? colors.card : colors.control };
  return (
    <LinearGradient colors={gradient} style={[styles.preview, { borderColor: colors.control }]}>
      {background === 'photo' ? <LandscapeIllustration /> : null}
      <Text variant="numeral" size={isPhone ? 30 : 40}>{`${hours}:${minutes}`}</Text>
      <View style={styles.cards}>
        <View style={[styles.card, styles.wideCard, cardStyle]} />
        <View style={[styles.card, { backgroundColor: colors.accent }]} />
        <View style={[styles.card, cardStyle]} />
      </View>
    </LinearGradient>
  );
}

interface ThemePickerProps {
  selectedThemeId: ThemeId;
  onSelect: (themeId: ThemeId) => void;
}

export function ThemePicker({ selectedThemeId, onSelect }: ThemePickerProps): ReactNode {
  const { accentName } = useTheme();
  return (
    <View role="radiogroup" aria-label="Theme" style={styles.picker}>
      {THEME_IDS.map((themeId) => {
        const isSelected = themeId === selectedThemeId;
        const { name } = THEME_DEFINITIONS[themeId];
        return (
          <PreviewOption key={themeId} label={name} isSelected={isSelected} onPress={() => onSelect(themeId)}>
            <ThemeProvider themeId={themeId} accentName={isSelected ? accentName : null} fontScale={1}>
              <ThemePreview />
            </ThemeProvider>
          </PreviewOption>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
  preview: {
    justifyContent: 'space-between',
    aspectRatio: 1.57,
    padding: SPACING.md,
    borderWidth: 1,
    borderRadius: PREVIEW_RADIUS,
    overflow: 'hidden',
  },
  cards: { flexDirection: 'row', gap: 6, height: '40%' },
  card: { flex: 1, borderRadius: 10 },
  wideCard: { flex: 2 },
});
