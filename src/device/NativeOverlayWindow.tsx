import type { ReactNode } from 'react';
import { Modal, Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';

import type { OverlayWindowProps } from '../services/nativeViews';

/** On Android a modal is a new window, which the system stacks above any dialog that is already open. */
export function NativeOverlayWindow({ onBackPress, children }: OverlayWindowProps): ReactNode {
  // FullWindowOverlay stacks its native children in mount order, so it needs one child that is never flattened.
  const content = (
    <GestureHandlerRootView collapsable={false} style={StyleSheet.absoluteFill}>
      {children}
    </GestureHandlerRootView>
  );
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay>{content}</FullWindowOverlay>
  ) : (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      hardwareAccelerated
      onRequestClose={onBackPress}
    >
      {content}
    </Modal>
  );
}
