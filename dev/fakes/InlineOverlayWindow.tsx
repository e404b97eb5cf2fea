import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export function InlineOverlayWindow({ children }: PropsWithChildren): ReactNode {
  return <View style={StyleSheet.absoluteFill}>{children}</View>;
}
