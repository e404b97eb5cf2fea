import type { ComponentType, PropsWithChildren, ReactElement, ReactNode } from 'react';

export interface PagerViewProps {
  pageIndex: number;
  onPageIndexChange: (pageIndex: number) => void;
  /** One keyed element per page. */
  children: ReactElement[];
}

export interface DateTimePickerProps {
  label: string;
  /** The part of `value` that the picker changes. It keeps the other part. */
  mode: 'date' | 'time';
  value: Date;
  onChange: (value: Date) => void;
  scheme: 'dark' | 'light';
  accentColor: string;
  uses24HourClock: boolean;
  /** Renders the button that opens the picker, on a platform whose picker is a dialog. */
  renderTrigger: (onPress: () => void) => ReactNode;
}

export interface OverlayWindowProps extends PropsWithChildren {
  /** Receives Android's back button, which does not reach `useBackButton` from a separate window. */
  onBackPress: () => void;
}

export interface NativeViews {
  DateTimePicker: ComponentType<DateTimePickerProps>;
  PagerView: ComponentType<PagerViewProps>;
  /** Presents its children above every other view, native pickers included. */
  OverlayWindow: ComponentType<OverlayWindowProps>;
  /** Hides the status bar and the navigation bar while mounted. */
  HiddenSystemBars: ComponentType;
}
