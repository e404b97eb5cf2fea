import type { ComponentType, ReactNode } from 'react';
import type { z } from 'zod';

import type { IconName } from '../components/Icon';
import type { AccentName } from '../lib/appearance/appearance';
import type { Size } from '../lib/geometry';
import type { SizeLimits } from '../lib/layout/grid';
import type { WidgetConfig } from '../lib/layout/placement';
import type { PageId } from '../lib/pages/pageIds';
import type { PermissionName } from '../lib/permissions/access';
import type { AppState } from '../store/appState';

export interface WidgetProps<Config = unknown> {
  config: Config;
  /** The widget draws its own card and fills exactly this size. */
  size: Size;
}

export interface WidgetOptionsProps<Config> {
  config: Config;
  onChange: (config: Config) => void;
}

interface WidgetMetadata {
  title: string;
  description: string;
  icon: IconName;
  /** Null uses the theme's accent. */
  accentName: AccentName | null;
  sizeLimits: SizeLimits;
  /** The page that a tap opens. */
  targetPageId: PageId | null;
}

interface WidgetSpecification<Config> extends WidgetMetadata {
  /** Must accept `{}`, which yields the default configuration. */
  configSchema: z.ZodType<Config>;
  getRequiredPermission?: (config: Config) => PermissionName | null;
  /** Runs before the target page opens, to select what that page shows. */
  prepareTargetPage?: (config: Config, appState: AppState) => void;
  Content: ComponentType<WidgetProps<Config>>;
  Options?: ComponentType<WidgetOptionsProps<Config>>;
}

export interface ConfiguredWidget {
  requiredPermission: PermissionName | null;
  prepareTargetPage: (appState: AppState) => void;
  renderContent: (size: Size) => ReactNode;
  renderOptions: (onChange: (config: WidgetConfig) => void) => ReactNode;
}

export interface WidgetDefinition extends WidgetMetadata {
  /** Validates `storedConfig`. An invalid one gives the default configuration. */
  applyConfig: (storedConfig: WidgetConfig) => ConfiguredWidget;
}

/** Hides a widget's configuration type, so that one record can hold every widget. */
export function defineWidget<Config extends WidgetConfig>(
  specification: WidgetSpecification<Config>,
): WidgetDefinition {
  const { configSchema, getRequiredPermission, prepareTargetPage, Content, Options, ...metadata } =
    specification;
  return {
    ...metadata,
    applyConfig: (storedConfig) => {
      const config = configSchema.safeParse(storedConfig).data ?? configSchema.parse({});
      return {
        requiredPermission: getRequiredPermission?.(config) ?? null,
        prepareTargetPage: (appState) => prepareTargetPage?.(config, appState),
        renderContent: (size) => <Content config={config} size={size} />,
        renderOptions: (onChange) => (Options ? <Options config={config} onChange={onChange} /> : null),
      };
    },
  };
}
