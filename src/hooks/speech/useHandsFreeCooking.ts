import { useEffect, useEffectEvent, useState } from 'react';

import { parseCookingAction, type CookingAction } from '../../lib/commands/cookingPhrases';
import { hasAccess } from '../../lib/permissions/access';
import type { SpeechService } from '../../services/speech';
import { useServices } from '../../services/useServices';
import { useObtainAccess } from '../commands/useRequireAccess';
import type { CookingControls } from '../recipes/useCookingControls';
import { useShowToast } from '../ui/useShowToast';
import { useIsVisible } from '../ui/visibility';

export type HandsFreePhase = 'speaking' | 'listening';

export interface HandsFreeCooking {
  isOn: boolean;
  phase: HandsFreePhase;
  toggleHandsFree: () => void;
}

interface Dialogue {
  openingText: string;
  signal: AbortSignal;
  onPhaseChange: (phase: HandsFreePhase) => void;
  /** Returns the reply to speak, or null to end the dialogue. */
  onAction: (action: CookingAction) => string | null;
}

/** Alternates between speaking and listening. */
async function runDialogue(
  speech: SpeechService,
  { openingText, signal, onPhaseChange, onAction }: Dialogue,
): Promise<void> {
  let reply: string | null = openingText;
  while (reply !== null) {
    onPhaseChange('speaking');
    await speech.speakText(reply, signal);
    let action: CookingAction | null = null;
    while (!action) {
      if (signal.aborted) return;
      onPhaseChange('listening');
      action = parseCookingAction(await speech.recognizePhrase({ signal }));
    }
    reply = onAction(action);
  }
}

function startNextTimer({ stepTimers, startStepTimer }: CookingControls): string {
  const idleTimer = stepTimers.find(({ timer }) => !timer);
  if (idleTimer) return startStepTimer(idleTimer.durationSec) ?? 'Timer started.';
  return stepTimers.length > 0 ? 'The timer has already started.' : 'This step has no timer.';
}

/** Reads each step aloud and follows spoken commands. It pauses while the screen is covered or in the background. */
export function useHandsFreeCooking(controls: CookingControls, onActivity: () => void): HandsFreeCooking {
  const { speech } = useServices();
  const obtainAccess = useObtainAccess();
  const showToast = useShowToast();
  const isVisible = useIsVisible();
  const [isOn, setIsOn] = useState(false);
  const [phase, setPhase] = useState<HandsFreePhase>('speaking');
  const openingText = `Step ${controls.stepIndex + 1}. ${controls.stepText}`;

  const performAction = useEffectEvent((action: CookingAction): string | null => {
    onActivity();
    switch (action) {
      case 'repeat':
        return openingText;
      case 'startTimer':
        return startNextTimer(controls);
      case 'next':
        if (controls.isLastStep) return 'That was the last step.';
        controls.showNextStep();
        return null;
      case 'back':
        if (controls.stepIndex === 0) return 'This is the first step.';
        controls.showPreviousStep();
        return null;
      case 'stop':
        setIsOn(false);
        return null;
    }
  });

  const reportFailure = useEffectEvent(() => {
    setIsOn(false);
    showToast({ message: 'Hands-free is off, because the microphone stopped working.' });
  });

  useEffect(() => {
    if (!isOn || !isVisible) return undefined;
    const controller = new AbortController();
    runDialogue(speech, {
      openingText,
      signal: controller.signal,
      onPhaseChange: setPhase,
      onAction: (action) => performAction(action),
    }).catch(() => reportFailure());
    return () => controller.abort();
  }, [isOn, isVisible, openingText, speech]);

  const enableHandsFree = async (): Promise<void> => {
    if (hasAccess(await obtainAccess('microphone'))) setIsOn(true);
    else showToast({ message: 'Hands-free needs the microphone. Allow it in Settings, under Permissions.' });
  };

  return { isOn, phase, toggleHandsFree: () => (isOn ? setIsOn(false) : void enableHandsFree()) };
}
