import type { ReactNode } from 'react';

import { WidgetNotice, WidgetSkeleton } from './WidgetNotice';
import type { PolledResult } from '../hooks/system/usePolledQuery';
import type { Size } from '../lib/geometry';

interface WidgetPlaceholderProps {
  size: Size;
  result: PolledResult<unknown>;
  subject: string;
}

/** Fills a widget while `result` has no data. */
export function WidgetPlaceholder({ size, result, subject }: WidgetPlaceholderProps): ReactNode {
  if (!result.isError) return <WidgetSkeleton size={size} />;
  return (
    <WidgetNotice
      size={size}
      icon="alert-circle-outline"
      title={`Can’t read your ${subject}`}
      detail="Try again"
      onPress={result.retryRequest}
    />
  );
}
