import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Background } from './Background';
import { TitleBar, type TitleBarProps } from './TitleBar';
import { useScreenLayout } from '../theme/useScreenLayout';

interface SurfaceProps extends PropsWithChildren {
  /** Replaces the theme's background. */
  background?: ReactNode;
}

/** A full-screen background with `children` inside the safe area and page margins. */
export function ScreenSurface({ background, children }: SurfaceProps): ReactNode {
  const { safePadding } = useScreenLayout();
  return (
    <View style={[styles.screen, safePadding]}>
      {background ?? <Background />}
      {children}
    </View>
  );
}

/** A screen that is pushed over the pager. */
export function ScreenFrame({
  background,
  children,
  ...titleBarProps
}: SurfaceProps & TitleBarProps): ReactNode {
  const { margin } = useScreenLayout();
  return (
    <ScreenSurface background={background}>
      <TitleBar titleVariant="title" {...titleBarProps} />
      <View style={[styles.screen, { marginBottom: margin }]}>{children}</View>
    </ScreenSurface>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
