import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HEADER_HEIGHT, PAGE_FOOTER_HEIGHT } from './tokens';
import type { Size } from '../lib/geometry';

const MIN_TABLET_SIDE = 600;

export interface ScreenLayout {
  isPhone: boolean;
  isLandscape: boolean;
  isPortraitPhone: boolean;
  isLandscapePhone: boolean;
  /** Whether the widget grid is drawn as 8 columns and 12 rows. */
  isGridTransposed: boolean;
  margin: number;
  gap: number;
  windowSize: Size;
  /** The page margin and the safe area, as a style. */
  safePadding: Record<'paddingTop' | 'paddingRight' | 'paddingBottom' | 'paddingLeft', number>;
  /** The area inside `safePadding`. */
  safeSize: Size;
  /** The area of a page between its header and the page indicator. */
  pageSize: Size;
}

export function useScreenLayout(): ScreenLayout {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isPhone = Math.min(width, height) < MIN_TABLET_SIDE;
  const isLandscape = width > height;
  const margin = isPhone ? 14 : 24;
  const paddingLeft = Math.max(margin, insets.left);
  const paddingRight = Math.max(margin, insets.right);
  const safeSize = { width: width - paddingLeft - paddingRight, height: height - insets.top - insets.bottom };

  return {
    isPhone,
    isLandscape,
    isPortraitPhone: isPhone && !isLandscape,
    isLandscapePhone: isPhone && isLandscape,
    isGridTransposed: !isPhone && !isLandscape,
    margin,
    gap: isPhone ? 12 : 14,
    windowSize: { width, height },
    safePadding: { paddingTop: insets.top, paddingRight, paddingBottom: insets.bottom, paddingLeft },
    safeSize,
    pageSize: { width: safeSize.width, height: safeSize.height - HEADER_HEIGHT - PAGE_FOOTER_HEIGHT },
  };
}
