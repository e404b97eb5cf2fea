import type { ReactNode } from 'react';

import { Button } from './Button';

/** The action of a failed state. */
export function RetryButton({ onPress }: { onPress: () => void }): ReactNode {
  return <Button label="Try again" icon="refresh" variant="primary" onPress={onPress} />;
}
