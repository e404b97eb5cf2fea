import { useEffect, type ComponentType, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppFallback, CameraFallback, RingingFallback, ScreensaverFallback } from './overlayFallbacks';
import { TimeZoneScope } from './TimeZoneScope';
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

interface LayerProps extends PropsWithChildren {
  isCovered: boolean;
  Fallback: ComponentType<{ onRetry: () => void }>;
}

/** A layer that throws still covers the others, so `Fallback` offers the way out of it until its retry. */
function Layer({ isCovered, Fallback, children }: LayerProps): ReactNode {
  return (
    <RetryBoundary renderFallback={(onRetry) => <Fallback onRetry={onRetry} />}>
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
      <Layer isCovered={screensaverPhase === 'open' || isRinging || isCameraOpen} Fallback={AppFallback}>
        {children}
      </Layer>
      {hasOverlay ? (
        <OverlayWindow onBackPress={isCameraOpen ? home.cameraPresenter.dismissView : idleMonitor.wakeScreen}>
          {isScreensaverOpen ? (
            <Layer isCovered={isRinging || isCameraOpen} Fallback={ScreensaverFallback}>
              <TimeZoneScope>
                <Screensaver />
              </TimeZoneScope>
            </Layer>
          ) : null}
          {isRinging ? (
            <Layer isCovered={isCameraOpen} Fallback={RingingFallback}>
              <RingingOverlay />
            </Layer>
          ) : null}
          {isCameraOpen ? (
            <Layer isCovered={false} Fallback={CameraFallback}>
              <CameraOverlay>{isRinging ? <StopRingingButton /> : null}</CameraOverlay>
            </Layer>
          ) : null}
        </OverlayWindow>
      ) : null}
    </>
  );
}
