import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { RetryButton } from './RetryButton';
import { StateCard } from './StateCard';
import { useIsVisible } from '../hooks/ui/visibility';
import { MINUTE_MS } from '../lib/time/durations';

const RETRY_DELAY_MS = MINUTE_MS;

interface FallbackProps {
  onRetry: () => void;
}

function AutomaticRetry({ onRetry, children }: PropsWithChildren<FallbackProps>): ReactNode {
  const isVisible = useIsVisible();
  useEffect(() => {
    if (!isVisible) return undefined;
    const intervalId = setInterval(onRetry, RETRY_DELAY_MS);
    return () => clearInterval(intervalId);
  }, [isVisible, onRetry]);
  return children;
}

interface RetryBoundaryProps extends PropsWithChildren {
  renderFallback: (onRetry: () => void) => ReactNode;
}

/** Contains a render error, and retries each minute because nobody may be there to tap. */
export function RetryBoundary({ renderFallback, children }: RetryBoundaryProps): ReactNode {
  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => (
        <AutomaticRetry onRetry={resetErrorBoundary}>{renderFallback(resetErrorBoundary)}</AutomaticRetry>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}

export function RenderErrorCard({ onRetry }: FallbackProps): ReactNode {
  return (
    <StateCard
      icon="alert-circle-outline"
      title="Something went wrong"
      message="This screen couldn’t be shown. Everything you saved is safe."
    >
      <RetryButton onPress={onRetry} />
    </StateCard>
  );
}
