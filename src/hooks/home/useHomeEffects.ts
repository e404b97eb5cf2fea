import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import { useHasHomeAccess, useHomeConnection } from './useHomes';
import { useHomeSettings } from './useHomeSettings';
import doorbellSound from '../../../assets/sounds/doorbell.wav';
import type { HomeEvent } from '../../services/home';
import { useServices } from '../../services/useServices';
import { useSession } from '../../store/appState';
import { useAccessStatus, useRequestAccess } from '../permissions/usePermissions';
import { useIsOnboarded } from '../profiles/useOnboarding';

function useCameraAlerts(isEnabled: boolean): void {
  const { audio, home, lifecycle } = useServices();
  const { cameraPresenter } = useSession().home;
  const { hasDoorbellAlerts, hasMotionAlerts } = useHomeSettings();

  const handleEvent = useEffectEvent((event: HomeEvent) => {
    if (event.type !== 'alert' || lifecycle.getState() === 'background') return;
    const isSwitchedOn = event.kind === 'doorbell' ? hasDoorbellAlerts : hasMotionAlerts;
    if (isSwitchedOn && cameraPresenter.raiseAlert(event.kind, event.accessoryId))
      audio.playSound({ source: doorbellSound });
  });

  useEffect(() => {
    if (!isEnabled) return undefined;
    const unsubscribe = home.subscribe((event) => handleEvent(event));
    return () => {
      unsubscribe();
      cameraPresenter.closeAllViews();
    };
  }, [cameraPresenter, home, isEnabled]);
}

/** Prompts when a doorbell is first found, so that no prompt delays the answer to a ring. */
function useMicrophonePrompt(isEnabled: boolean): void {
  const hasDoorbell = useStore(useSession().home.accessories, (accessories) =>
    [...accessories.values()].some(({ type, camera }) => type === 'doorbell' && camera?.hasSpeaker),
  );
  const isPromptDue = useAccessStatus('microphone') === 'undetermined' && hasDoorbell && isEnabled;
  const requestAccess = useEffectEvent(useRequestAccess());

  useEffect(() => {
    if (isPromptDue) void requestAccess('microphone');
  }, [isPromptDue]);
}

/** Runs the parts of Home that last as long as the app. */
export function useHomeEffects(): void {
  const isOnboarded = useIsOnboarded();
  const isEnabled = useHasHomeAccess() && isOnboarded;
  useHomeConnection();
  useCameraAlerts(isEnabled);
  useMicrophonePrompt(isEnabled);
}
