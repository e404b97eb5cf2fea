import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { useBackButton } from '../../hooks/system/useBackButton';
import { useSession } from '../../store/appState';

/** Fills the screen, and turns any touch or Android's back button into a wake. */
export function WakeTarget({ children }: PropsWithChildren): ReactNode {
  const { idleMonitor } = useSession();
  useBackButton(idleMonitor.wakeScreen);
  return (
    <Pressable
      role="button"
      aria-label="Wake the display"
      style={StyleSheet.absoluteFill}
      onPress={idleMonitor.wakeScreen}
    >
      {children}
    </Pressable>
  );
}
