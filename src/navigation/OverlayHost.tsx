import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useIsCameraAlertOpen } from '../hooks/home/useCameraAlert';
import { useScreensaverPhase } from '../hooks/screensaver/useScreensaver';
import { VisibilityScope } from '../hooks/ui/visibility';
import { CameraOverlay } from '../screens/home/cameras/CameraOverlay';
import { Screensaver } from '../screens/screensaver/Screensaver';
import { useServices } from '../services/useServices';

/** Renders the full-screen overlays above `children`. A later overlay covers an earlier one. */
export function OverlayHost({ children }: PropsWithChildren): ReactNode {
  const { OverlayWindow } = useServices();
  const isScreensaverOpen = useScreensaverPhase() !== 'closed';
  const isCameraAlertOpen = useIsCameraAlertOpen();
  const isCovered = isScreensaverOpen || isCameraAlertOpen;

  useEffect(() => {
    if (isCovered) Keyboard.dismiss();
  }, [isCovered]);

  return (
    <>
      <View aria-hidden={isCovered} style={StyleSheet.absoluteFill}>
        <VisibilityScope isVisible={!isCovered}>{children}</VisibilityScope>
      </View>
      {isCovered ? (
        <OverlayWindow>
          {isScreensaverOpen && !isCameraAlertOpen ? <Screensaver /> : null}
          <CameraOverlay />
        </OverlayWindow>
      ) : null}
    </>
  );
}
