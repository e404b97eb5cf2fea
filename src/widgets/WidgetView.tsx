import type { PropsWithChildren, ReactNode } from 'react';

import { WIDGET_REGISTRY } from './registry';
import { WidgetNotice } from './WidgetNotice';
import { RetryBoundary } from '../components/RetryBoundary';
import { useAccessStatus, useResolveAccess } from '../hooks/permissions/usePermissions';
import type { Size } from '../lib/geometry';
import type { WidgetConfig } from '../lib/layout/placement';
import type { WidgetType } from '../lib/layout/widgetTypes';
import { hasAccess, type PermissionName } from '../lib/permissions/access';
import { ThemeScope } from '../theme/ThemeProvider';

/** A widget narrower than this, times the font scale, would truncate most of its text. */
const WIDTH_PER_FONT_SCALE = 165;

interface WidgetAccessGateProps extends PropsWithChildren {
  type: WidgetType;
  permission: PermissionName;
  size: Size;
}

function WidgetAccessGate({ type, permission, size, children }: WidgetAccessGateProps): ReactNode {
  const status = useAccessStatus(permission);
  const resolveAccess = useResolveAccess(permission);
  const { icon, title } = WIDGET_REGISTRY[type];

  // Stored content shows while the status is being read, so launch awaits no device service.
  if (status === undefined || hasAccess(status)) return children;
  return status === 'unsupported' ? (
    <WidgetNotice size={size} icon={icon} title={title} detail="Not available on this device" />
  ) : (
    <WidgetNotice
      size={size}
      icon={icon}
      title={title}
      detail="Allow access in Settings"
      onPress={resolveAccess}
    />
  );
}

interface WidgetViewProps extends Size {
  type: WidgetType;
  config: WidgetConfig;
}

/** A widget in its accent, behind its permission check and its own error boundary. */
export function WidgetView({ type, config, width, height }: WidgetViewProps): ReactNode {
  const { title, accentName, applyConfig } = WIDGET_REGISTRY[type];
  const { requiredPermission, renderContent } = applyConfig(config);
  const size = { width, height };
  const content = renderContent(size);

  return (
    <ThemeScope accentName={accentName} maxFontScale={Math.max(1, width / WIDTH_PER_FONT_SCALE)}>
      <RetryBoundary
        renderFallback={(onRetry) => (
          <WidgetNotice
            size={size}
            icon="alert-circle-outline"
            title={`${title} stopped working`}
            detail="Try again"
            onPress={onRetry}
          />
        )}
      >
        {requiredPermission ? (
          <WidgetAccessGate type={type} permission={requiredPermission} size={size}>
            {content}
          </WidgetAccessGate>
        ) : (
          content
        )}
      </RetryBoundary>
    </ThemeScope>
  );
}
