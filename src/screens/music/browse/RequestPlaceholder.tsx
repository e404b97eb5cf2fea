import type { ReactNode } from 'react';

import { RetryButton } from '../../../components/RetryButton';
import { SkeletonRows } from '../../../components/Skeleton';
import { StateCard, StateMessage } from '../../../components/StateCard';
import { useIsOnline } from '../../../hooks/system/useIsOnline';
import type { PolledResult } from '../../../hooks/system/usePolledQuery';

const OFFLINE_STATE = {
  icon: 'wifi-off',
  title: 'You’re offline',
  message: 'Your music will be back as soon as this device reconnects.',
} as const;

const FAILED_STATE = {
  icon: 'alert-circle-outline',
  title: 'Can’t reach Apple Music',
  message: 'It didn’t answer this time.',
} as const;

interface RequestPlaceholderProps {
  result: PolledResult<unknown>;
  /** For a part of a list, as opposed to a whole pane. */
  isInline?: boolean;
}

/** The loading, offline or failed state of a request. */
export function RequestPlaceholder({ result, isInline = false }: RequestPlaceholderProps): ReactNode {
  const isOnline = useIsOnline();
  if (!result.isError) return <SkeletonRows rowCount={isInline ? 3 : 6} />;
  const State = isInline ? StateMessage : StateCard;
  return (
    <State {...(isOnline ? FAILED_STATE : OFFLINE_STATE)}>
      <RetryButton onPress={result.retryRequest} />
    </State>
  );
}
