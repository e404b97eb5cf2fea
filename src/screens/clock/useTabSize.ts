import type { Size } from '../../lib/geometry';
import { TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { useScreenLayout } from '../../theme/useScreenLayout';

/** Returns the area of the Clock page below its tab strip. */
export function useTabSize(): Size {
  const { pageSize, gap } = useScreenLayout();
  return { width: pageSize.width, height: pageSize.height - TOUCH_TARGET_SIZE - gap };
}
