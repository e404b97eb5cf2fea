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

export interface NativeViews {
  DateTimePicker: ComponentType<DateTimePickerProps>;
  PagerView: ComponentType<PagerViewProps>;
  /** Presents its children above every other view, system dialogs included. */
  OverlayWindow: ComponentType<PropsWithChildren>;
  /** Hides the status bar and the navigation bar while mounted. */
  HiddenSystemBars: ComponentType;
}
