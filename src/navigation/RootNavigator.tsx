import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { ScreenBoundary } from './ScreenBoundary';
import type { RootStackParamList } from './types';
import { useActiveProfileId } from '../hooks/profiles/useActiveProfile';
import { useIsOnboarded } from '../hooks/profiles/useOnboarding';
import { EventEditorScreen } from '../screens/calendar/EventEditorScreen';
import { LayoutEditorScreen } from '../screens/layoutEditor/LayoutEditorScreen';
import { NowPlayingScreen } from '../screens/music/NowPlayingScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { PagerScreen } from '../screens/pager/PagerScreen';
import { PhotoFrameScreen } from '../screens/photos/PhotoFrameScreen';
import { ProfileFormScreen } from '../screens/profiles/ProfileFormScreen';
import { CookingModeScreen } from '../screens/recipes/CookingModeScreen';
import { RecipeOverviewScreen } from '../screens/recipes/RecipeOverviewScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** Every screen is a card: a native modal presentation would cover sheets and toasts. */
export function RootNavigator(): ReactNode {
  const profileId = useActiveProfileId();
  const isOnboarded = useIsOnboarded();
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, autoHideHomeIndicator: true }}
      screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
    >
      {isOnboarded ? (
        // A new key discards every screen of the previous profile, with its state.
        <Stack.Group navigationKey={profileId}>
          <Stack.Screen name="Pager" component={PagerScreen} options={{ animation: 'fade' }} />
          <Stack.Screen
            name="LayoutEditor"
            component={LayoutEditorScreen}
            options={{ animation: 'fade', gestureEnabled: false }}
          />
          <Stack.Screen name="EventEditor" component={EventEditorScreen} />
          <Stack.Screen
            name="NowPlaying"
            component={NowPlayingScreen}
            options={{ animation: 'slide_from_bottom' }}
          />
          <Stack.Screen
            name="PhotoFrame"
            component={PhotoFrameScreen}
            options={{ animation: 'fade', gestureEnabled: false }}
          />
          <Stack.Screen name="ProfileForm" component={ProfileFormScreen} />
          <Stack.Screen name="RecipeOverview" component={RecipeOverviewScreen} />
          <Stack.Screen
            name="CookingMode"
            component={CookingModeScreen}
            options={{ gestureEnabled: false }}
          />
          <Stack.Screen name="Settings" component={SettingsScreen} />
        </Stack.Group>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
    </Stack.Navigator>
  );
}
