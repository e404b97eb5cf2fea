import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';

import { TimeZoneScope } from './TimeZoneScope';
import { RenderErrorCard, RetryBoundary } from '../components/RetryBoundary';
import { ScreenFrame } from '../components/ScreenFrame';
import { VisibilityScope } from '../hooks/ui/visibility';

/** Marks a covered screen as not visible, and contains its render errors. */
export function ScreenBoundary({ children }: PropsWithChildren): ReactNode {
  const isFocused = useIsFocused();
  const navigation = useNavigation();

  const renderFallback = (onRetry: () => void): ReactNode => (
    <ScreenFrame title="" onClose={() => (navigation.canGoBack() ? navigation.goBack() : onRetry())}>
      <RenderErrorCard onRetry={onRetry} />
    </ScreenFrame>
  );

  return (
    <VisibilityScope isVisible={isFocused}>
      <TimeZoneScope>
        <RetryBoundary renderFallback={renderFallback}>{children}</RetryBoundary>
      </TimeZoneScope>
    </VisibilityScope>
  );
}
