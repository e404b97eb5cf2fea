import { useCookingPosition } from './useCookingPositions';
import type { Timer } from '../../lib/clock/timer';
import { clampNumber } from '../../lib/math';
import { createStepTimerLabel, listTimerDurations } from '../../lib/recipes/cooking';
import type { Recipe } from '../../lib/recipes/recipe';
import { useStartTimer, useTimers } from '../clock/useTimers';
import { useShowToast } from '../ui/useShowToast';

export interface CookingControls {
  stepIndex: number;
  stepText: string;
  isLastStep: boolean;
  timerLabel: string;
  /** Each duration in the step, with its timer while that is running or paused. */
  stepTimers: { durationSec: number; timer: Timer | undefined }[];
  showNextStep: () => void;
  showPreviousStep: () => void;
  /** Returns the reason for a refusal, which it also shows, or null. */
  startStepTimer: (durationSec: number) => string | null;
}

export function useCookingControls({ id, title, steps }: Recipe): CookingControls {
  const position = useCookingPosition(id);
  const timers = useTimers();
  const startTimer = useStartTimer();
  const showToast = useShowToast();
  const lastIndex = steps.length - 1;
  const stepIndex = Math.min(position.stepIndex, lastIndex);
  const stepText = steps[stepIndex] ?? '';
  const timerLabel = createStepTimerLabel(title, stepIndex);
  const activeTimers = timers.filter(({ label, state }) => label === timerLabel && state !== 'done');
  const showStep = (index: number): void =>
    position.savePosition({ stepIndex: clampNumber(index, 0, lastIndex) });

  return {
    stepIndex,
    stepText,
    isLastStep: stepIndex === lastIndex,
    timerLabel,
    stepTimers: listTimerDurations(stepText).map((durationSec) => ({
      durationSec,
      timer: activeTimers.find((timer) => timer.durationSec === durationSec),
    })),
    showNextStep: () => showStep(stepIndex + 1),
    showPreviousStep: () => showStep(stepIndex - 1),
    startStepTimer: (durationSec) => {
      const { error } = startTimer(durationSec, timerLabel);
      if (error) showToast({ message: error });
      return error;
    },
  };
}
