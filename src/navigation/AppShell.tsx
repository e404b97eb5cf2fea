import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppEffects } from './AppEffects';
import { OverlayHost } from './OverlayHost';
import { RootNavigator } from './RootNavigator';
import { TimeZoneScope } from './TimeZoneScope';
import { SheetHost } from '../components/SheetHost';
import { ToastHost } from '../components/ToastHost';
import { useActiveProfile } from '../hooks/profiles/useActiveProfile';
import { useIsForeground } from '../hooks/system/useIsForeground';
import { VisibilityScope } from '../hooks/ui/visibility';
import { MAX_FONT_SCALE } from '../lib/appearance/appearance';
import { clampNumber } from '../lib/math';
import { MissedNotice } from '../screens/clock/MissedNotice';
import { PrivacyCover } from '../screens/profiles/PrivacyCover';
import { useServices } from '../services/useServices';
import { useSession } from '../store/appState';
import { ThemeProvider, useTheme } from '../theme/ThemeProvider';

/** Gives the navigator the app's background, so that transitions never flash another colour. */
function ThemedNavigationContainer({ children }: PropsWithChildren): ReactNode {
  const { gradient, scheme } = useTheme();
  const theme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: gradient[1] },
  };
  return <NavigationContainer theme={theme}>{children}</NavigationContainer>;
}

/** Reports every touch to the idle monitor without claiming it. */
function ActivityObserver({ children }: PropsWithChildren): ReactNode {
  const { idleMonitor } = useSession();
  const observeTouch = (): boolean => {
    idleMonitor.recordActivity();
    return false;
  };
  return (
    <View style={styles.root} onStartShouldSetResponderCapture={observeTouch}>
      {children}
    </View>
  );
}

/** Stacks the navigator, sheets, toasts and overlays, in the active profile's theme. */
export function AppShell(): ReactNode {
  const { HiddenSystemBars } = useServices();
  const { themeId, accentName, fontScale } = useActiveProfile();
  const systemFontScale = useWindowDimensions().fontScale;
  const isForeground = useIsForeground();

  return (
    <ThemeProvider
      themeId={themeId}
      accentName={accentName}
      fontScale={clampNumber(systemFontScale, fontScale, MAX_FONT_SCALE)}
    >
      <VisibilityScope isVisible={isForeground}>
        <ThemedNavigationContainer>
          <HiddenSystemBars />
          <AppEffects />
          <ActivityObserver>
            <OverlayHost>
              <SheetHost>
                <RootNavigator />
              </SheetHost>
              <ToastHost>
                <TimeZoneScope>
                  <MissedNotice />
                </TimeZoneScope>
              </ToastHost>
              <PrivacyCover />
            </OverlayHost>
          </ActivityObserver>
        </ThemedNavigationContainer>
      </VisibilityScope>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, overflow: 'hidden' } });
