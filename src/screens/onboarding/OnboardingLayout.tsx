import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Benefit } from './onboardingSteps';
import { Entrance } from '../../components/Entrance';
import { IconDisc } from '../../components/IconDisc';
import { ScreenSurface } from '../../components/ScreenFrame';
import { Text } from '../../components/Text';
import { applyOpacity } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../theme/tokens';
import { useScreenLayout } from '../../theme/useScreenLayout';

const RING_SCALES = [1, 0.8, 0.6];

interface OnboardingLayoutProps extends PropsWithChildren {
  label: string;
  title: string;
  benefits: Benefit[];
  renderSymbol: (size: number) => ReactNode;
}

/** One step: a symbol in concentric rings, the text, and `children` as its buttons. */
export function OnboardingLayout({
  label,
  title,
  benefits,
  renderSymbol,
  children,
}: OnboardingLayoutProps): ReactNode {
  const { colors } = useTheme();
  const { isLandscapePhone, isPhone, isLandscape, safeSize } = useScreenLayout();
  const illustrationSize = isLandscape
    ? Math.min(safeSize.width * 0.38, safeSize.height * 0.7)
    : Math.min(safeSize.width * 0.75, safeSize.height * 0.36);
  const ringStyle = {
    backgroundColor: applyOpacity(colors.accent, 0.06),
    borderColor: applyOpacity(colors.accent, 0.1),
  };
  const sectionGap = isLandscapePhone ? SPACING.md : 28;

  return (
    <ScreenSurface>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[
          styles.content,
          { flexDirection: isLandscape ? 'row' : 'column', gap: isPhone ? 32 : 72 },
        ]}
      >
        <Entrance style={[styles.illustration, { width: illustrationSize, height: illustrationSize }]}>
          {RING_SCALES.map((scale) => (
            <View
              key={scale}
              style={[styles.ring, ringStyle, { inset: (illustrationSize * (1 - scale)) / 2 }]}
            />
          ))}
          {renderSymbol(illustrationSize * 0.38)}
        </Entrance>
        <View style={[styles.panel, { gap: sectionGap }]}>
          {/* The minimum height keeps the buttons in one position from step to step. */}
          <Entrance
            offsetY={12}
            style={[styles.text, { gap: sectionGap, minHeight: isLandscapePhone ? 210 : 250 }]}
          >
            <View style={styles.titles}>
              <Text variant="label" color="accent">
                {label}
              </Text>
              <Text role="heading" variant={isPhone ? 'title' : 'display'}>
                {title}
              </Text>
            </View>
            <View style={{ gap: sectionGap / 2 }}>
              {benefits.map(({ icon, text }) => (
                <View key={text} style={styles.row}>
                  <IconDisc icon={icon} size={44} />
                  <Text style={styles.benefit}>{text}</Text>
                </View>
              ))}
            </View>
          </Entrance>
          <View style={styles.row}>{children}</View>
        </View>
      </ScrollView>
    </ScreenSurface>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.md },
  illustration: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', borderWidth: 1, borderRadius: RADIUS.pill },
  panel: { flexShrink: 1, width: '100%', maxWidth: 480 },
  text: { justifyContent: 'center' },
  titles: { gap: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  benefit: { flex: 1 },
});
