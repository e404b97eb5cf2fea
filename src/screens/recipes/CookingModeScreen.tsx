import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { CurrentStep } from './CurrentStep';
import { HandsFreeStatus, HandsFreeSwitch } from './HandsFreeControls';
import { RecipePhoto } from './RecipePhoto';
import { StepIngredients } from './StepIngredients';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { HeaderTimerChip } from '../../components/clock/HeaderTimerChip';
import { ScreenFrame } from '../../components/ScreenFrame';
import { useCookingControls } from '../../hooks/recipes/useCookingControls';
import { useCookingPosition } from '../../hooks/recipes/useCookingPositions';
import { useCookingWakeLock } from '../../hooks/recipes/useCookingWakeLock';
import { useHandsFreeCooking } from '../../hooks/speech/useHandsFreeCooking';
import type { ScreenProps } from '../../navigation/types';
import { AREA_ACCENTS } from '../../theme/palettes';
import { ThemeScope, useTheme } from '../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../theme/tokens';
import { useScreenLayout } from '../../theme/useScreenLayout';

function StepProgress({ stepIndex, stepCount }: { stepIndex: number; stepCount: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.progress}>
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[styles.segment, { backgroundColor: index <= stepIndex ? colors.accent : colors.control }]}
        />
      ))}
    </View>
  );
}

export function CookingModeScreen({ navigation, route }: ScreenProps<'CookingMode'>): ReactNode {
  const { recipe } = route.params;
  const { isPhone, isLandscape, gap, margin } = useScreenLayout();
  const { clearPosition } = useCookingPosition(recipe.id);
  const controls = useCookingControls(recipe);
  const { stepIndex, stepText, isLastStep } = controls;
  const recordActivity = useCookingWakeLock(stepIndex);
  const handsFree = useHandsFreeCooking(controls, recordActivity);
  const buttonStyle = { minHeight: isPhone ? 60 : 84, borderRadius: RADIUS.card };

  const finishCooking = (): void => {
    navigation.goBack();
    clearPosition();
  };
  const ingredientPanel = (
    <Card style={[styles.panel, isLandscape ? styles.sidePanel : styles.bottomPanel]}>
      {isPhone ? null : (
        <RecipePhoto listing={recipe} height={230} style={isLandscape ? null : styles.sidePhoto} />
      )}
      <ScrollView key={stepIndex} style={styles.fill}>
        <StepIngredients recipe={recipe} stepText={stepText} />
      </ScrollView>
    </Card>
  );

  return (
    <ThemeScope accentName={AREA_ACCENTS.recipes}>
      <ScreenFrame
        title={recipe.title}
        actions={
          <>
            <HeaderTimerChip />
            <HandsFreeSwitch {...handsFree} />
          </>
        }
        onClose={stepIndex === 0 ? finishCooking : () => navigation.goBack()}
      >
        <StepProgress stepIndex={stepIndex} stepCount={recipe.steps.length} />
        <View
          style={[styles.fill, styles.row, { gap: margin, marginTop: gap }]}
          onTouchStart={recordActivity}
        >
          <View style={[styles.fill, { gap }]}>
            <CurrentStep controls={controls} stepCount={recipe.steps.length} />
            {isLandscape ? null : ingredientPanel}
            {handsFree.isOn ? <HandsFreeStatus phase={handsFree.phase} /> : null}
            <View style={[styles.row, { gap }]}>
              <Button
                isLarge
                icon="arrow-left"
                label="Back"
                disabled={stepIndex === 0}
                style={[buttonStyle, styles.back]}
                onPress={controls.showPreviousStep}
              />
              <Button
                isLarge
                icon={isLastStep ? 'check' : 'arrow-right'}
                label={isLastStep ? 'Finish' : 'Next'}
                variant="primary"
                style={[buttonStyle, styles.next]}
                onPress={isLastStep ? finishCooking : controls.showNextStep}
              />
            </View>
          </View>
          {isLandscape ? ingredientPanel : null}
        </View>
      </ScreenFrame>
    </ThemeScope>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  progress: { flexDirection: 'row', gap: SPACING.xs },
  segment: { flex: 1, height: 5, borderRadius: RADIUS.pill },
  panel: { padding: 0 },
  sidePanel: { width: '30%' },
  bottomPanel: { flexDirection: 'row', height: '27%' },
  sidePhoto: { width: '42%', height: '100%' },
  back: { minWidth: '26%', paddingHorizontal: SPACING.lg },
  next: { flex: 1, flexDirection: 'row-reverse' },
});
