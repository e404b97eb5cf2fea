import type { ComponentType, PropsWithChildren, ReactElement } from 'react';

export interface PagerViewProps {
  pageIndex: number;
  onPageIndexChange: (pageIndex: number) => void;
  /** One keyed element per page. */
  children: ReactElement[];
}

export interface NativeViews {
  PagerView: ComponentType<PagerViewProps>;
  /** Presents its children above every other view, system dialogs included. */
  OverlayWindow: ComponentType<PropsWithChildren>;
  /** Hides the status bar and the navigation bar while mounted. */
  HiddenSystemBars: ComponentType;
}
