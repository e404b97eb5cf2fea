import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../components/Button';
import { RenderErrorCard } from '../components/RetryBoundary';
import { StateCard } from '../components/StateCard';
import { StopRingingButton } from '../screens/clock/StopRingingButton';
import { WakeTarget } from '../screens/screensaver/WakeTarget';
import { useSession } from '../store/appState';
import { BLACK } from '../theme/palettes';
import { ThemeScope } from '../theme/ThemeProvider';

function Backdrop({ children }: PropsWithChildren): ReactNode {
  return (
    <ThemeScope isDark>
      <View style={styles.backdrop}>{children}</View>
    </ThemeScope>
  );
}

export function AppFallback({ onRetry }: { onRetry: () => void }): ReactNode {
  return (
    <Backdrop>
      <RenderErrorCard onRetry={onRetry} />
    </Backdrop>
  );
}

export function ScreensaverFallback(): ReactNode {
  return (
    <WakeTarget>
      <Backdrop />
    </WakeTarget>
  );
}

export function RingingFallback(): ReactNode {
  return (
    <Backdrop>
      <StateCard icon="alarm" title="Ringing" message="An alarm or timer is due.">
        <StopRingingButton />
      </StateCard>
    </Backdrop>
  );
}

export function CameraFallback(): ReactNode {
  const { cameraPresenter } = useSession().home;

  return (
    <Backdrop>
      <StateCard
        icon="alert-circle-outline"
        title="Can’t show the camera"
        message="Someone may be at the door."
      >
        <Button label="Dismiss" variant="primary" onPress={cameraPresenter.closeAllViews} />
      </StateCard>
    </Backdrop>
  );
}

const styles = StyleSheet.create({ backdrop: { position: 'absolute', inset: 0, backgroundColor: BLACK } });
