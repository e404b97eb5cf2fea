import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { StepTimerButtons } from './StepTimerButtons';
import { Text } from '../../components/Text';
import type { CookingControls } from '../../hooks/recipes/useCookingControls';
import { useMeasuredSize } from '../../hooks/ui/useMeasuredSize';
import { clampNumber } from '../../lib/math';
import { AREA_ACCENTS } from '../../theme/palettes';
import { ThemeScope, useTheme } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';
import { useScreenLayout } from '../../theme/useScreenLayout';

const MIN_SWIPE_DISTANCE = 60;
/** The height of the step counter and one row of timer buttons. */
const CONTROLS_HEIGHT = 150;
/** The area that a character of wrapped text occupies, in squares of the font size. */
const CHARACTER_AREA = 0.72;

export function CurrentStep({
  controls,
  stepCount,
}: {
  controls: CookingControls;
  stepCount: number;
}): ReactNode {
  const { stepIndex, stepText, showNextStep, showPreviousStep } = controls;
  const { fontScale } = useTheme();
  const { isPhone, pageSize } = useScreenLayout();
  const [{ width, height }, onLayout] = useMeasuredSize(pageSize);
  const textArea = width * Math.max(0, height - CONTROLS_HEIGHT);
  const fittedSize = Math.floor(Math.sqrt(textArea / (stepText.length * CHARACTER_AREA)));
  const fontSize = clampNumber(fittedSize, (isPhone ? 22 : 32) * fontScale, (isPhone ? 30 : 52) * fontScale);

  const swipeGesture = Gesture.Pan()
    .withTestId('step-swipe')
    .runOnJS(true)
    .activeOffsetX([-20, 20])
    .failOffsetY([-20, 20])
    .onEnd(({ translationX }, isCompleted) => {
      if (!isCompleted || Math.abs(translationX) < MIN_SWIPE_DISTANCE) return;
      if (translationX < 0) showNextStep();
      else showPreviousStep();
    });

  return (
    <View aria-live="polite" style={styles.step} onLayout={onLayout}>
      <ScrollView key={stepIndex} alwaysBounceVertical={false} contentContainerStyle={styles.scrollContent}>
        <GestureDetector gesture={swipeGesture} touchAction="pan-y">
          <View collapsable={false} style={[styles.content, { gap: isPhone ? SPACING.md : SPACING.xl }]}>
            <Text variant="label" color="accent">{`Step ${stepIndex + 1} of ${stepCount}`}</Text>
            <Text variant="display" weight="medium" size={fontSize}>
              {stepText}
            </Text>
            <ThemeScope accentName={AREA_ACCENTS.clock}>
              <StepTimerButtons controls={controls} />
            </ThemeScope>
          </View>
        </GestureDetector>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, justifyContent: 'center' },
});
