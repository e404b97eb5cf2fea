import { useStoredLayout } from '../../hooks/layout/useStoredLayout';
import { useActiveProfileId } from '../../hooks/profiles/useActiveProfile';
import { resolveOverlaps } from '../../lib/layout/layoutEdits';
import type { Layout } from '../../lib/layout/placement';
import { getSizeLimits } from '../../widgets/registry';

export function useTodayLayout(): Layout {
  return resolveOverlaps(useStoredLayout(useActiveProfileId()), getSizeLimits);
}
