import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '../../lib/geometry';

/** Returns `estimate` until the view that receives the handler as `onLayout` has been measured. */
export function useMeasuredSize(estimate: Size): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  return [
    size ?? estimate,
    ({ nativeEvent: { layout } }) => {
      if (size?.width !== layout.width || size.height !== layout.height)
        setSize({ width: layout.width, height: layout.height });
    },
  ];
}
