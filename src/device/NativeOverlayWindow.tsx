import type { PropsWithChildren, ReactNode } from 'react';
import { Modal, Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';

/** On Android a modal is a new window, which the system stacks above any dialog that is already open. */
export function NativeOverlayWindow({ children }: PropsWithChildren): ReactNode {
  const content = <GestureHandlerRootView style={StyleSheet.absoluteFill}>{children}</GestureHandlerRootView>;
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay>{content}</FullWindowOverlay>
  ) : (
    <Modal transparent statusBarTranslucent navigationBarTranslucent hardwareAccelerated>
      {content}
    </Modal>
  );
}
