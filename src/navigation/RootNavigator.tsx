import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { ScreenBoundary } from './ScreenBoundary';
import type { RootStackParamList } from './types';
import { useIsOnboarded } from '../hooks/profiles/useOnboarding';
import { LayoutEditorScreen } from '../screens/layoutEditor/LayoutEditorScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { PagerScreen } from '../screens/pager/PagerScreen';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** Every screen is a card: a native modal presentation would cover sheets and toasts. */
export function RootNavigator(): ReactNode {
  const isOnboarded = useIsOnboarded();
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, autoHideHomeIndicator: true }}
      screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
    >
      {isOnboarded ? (
        <>
          <Stack.Screen name="Pager" component={PagerScreen} options={{ animation: 'fade' }} />
          <Stack.Screen
            name="LayoutEditor"
            component={LayoutEditorScreen}
            options={{ animation: 'fade', gestureEnabled: false }}
          />
        </>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
    </Stack.Navigator>
  );
}
