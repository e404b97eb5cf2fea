import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { RetryBoundary } from '../components/RetryBoundary';
import { useIsRinging } from '../hooks/clock/useClockAlerts';
import { useIsCameraAlertOpen } from '../hooks/home/useCameraAlert';
import { useScreensaverPhase } from '../hooks/screensaver/useScreensaver';
import { VisibilityScope } from '../hooks/ui/visibility';
import { RingingOverlay } from '../screens/clock/RingingOverlay';
import { StopRingingButton } from '../screens/clock/StopRingingButton';
import { CameraOverlay } from '../screens/home/cameras/CameraOverlay';
import { Screensaver } from '../screens/screensaver/Screensaver';
import { useServices } from '../services/useServices';
import { useSession } from '../store/appState';

/** A layer that throws renders nothing until its retry, so it cannot take the others down. */
function Layer({ isCovered, children }: PropsWithChildren<{ isCovered: boolean }>): ReactNode {
  return (
    <RetryBoundary renderFallback={() => null}>
      <View aria-hidden={isCovered} style={StyleSheet.absoluteFill}>
        <VisibilityScope isVisible={!isCovered}>{children}</VisibilityScope>
      </View>
    </RetryBoundary>
  );
}

/** Renders the full-screen overlays above `children`. A later overlay covers an earlier one. */
export function OverlayHost({ children }: PropsWithChildren): ReactNode {
  const { OverlayWindow } = useServices();
  const { home, idleMonitor } = useSession();
  const screensaverPhase = useScreensaverPhase();
  const isScreensaverOpen = screensaverPhase !== 'closed';
  const isRinging = useIsRinging();
  const isCameraOpen = useIsCameraAlertOpen();
  const hasOverlay = isScreensaverOpen || isRinging || isCameraOpen;

  useEffect(() => {
    if (hasOverlay) Keyboard.dismiss();
  }, [hasOverlay]);

  return (
    <>
      <Layer isCovered={screensaverPhase === 'open' || isRinging || isCameraOpen}>{children}</Layer>
      {hasOverlay ? (
        <OverlayWindow onBackPress={isCameraOpen ? home.cameraPresenter.dismissView : idleMonitor.wakeScreen}>
          {isScreensaverOpen ? (
            <Layer isCovered={isRinging || isCameraOpen}>
              <Screensaver />
            </Layer>
          ) : null}
          {isRinging ? (
            <Layer isCovered={isCameraOpen}>
              <RingingOverlay />
            </Layer>
          ) : null}
          {isCameraOpen ? (
            <Layer isCovered={false}>
              <CameraOverlay>{isRinging ? <StopRingingButton /> : null}</CameraOverlay>
            </Layer>
          ) : null}
        </OverlayWindow>
      ) : null}
    </>
  );
}
