import type { ReactNode } from 'react';

import { Button, type ButtonProps } from '../../components/Button';
import { FieldRow } from '../../components/FieldRow';
import { IconButton } from '../../components/IconButton';
import { IconDisc } from '../../components/IconDisc';
import { PERMISSION_DESCRIPTIONS } from '../../components/permissions/permissionDescriptions';
import { RowGroup } from '../../components/RowGroup';
import { useAccessStatus, useResolveAccess } from '../../hooks/permissions/usePermissions';
import {
  hasAccess,
  PERMISSION_NAMES,
  type AccessStatus,
  type PermissionName,
} from '../../lib/permissions/access';
import { useScreenLayout } from '../../theme/useScreenLayout';

const STATUS_TEXTS: Record<AccessStatus, { detail: string; action?: string }> = {
  undetermined: { detail: 'Not asked yet', action: 'Allow' },
  granted: { detail: 'Allowed', action: 'Change' },
  limited: { detail: 'Partly allowed', action: 'Change' },
  denied: { detail: 'Not allowed', action: 'Open Settings' },
  unsupported: { detail: 'Not available on this device' },
};

function PermissionRow({ name }: { name: PermissionName }): ReactNode {
  const status = useAccessStatus(name);
  const { isPortraitPhone } = useScreenLayout();
  const resolveAccess = useResolveAccess(name);
  const { label, icon, accentName } = PERMISSION_DESCRIPTIONS[name];
  const { detail, action } = status ? STATUS_TEXTS[status] : { detail: 'Checking…', action: undefined };

  const renderButton = (actionLabel: string): ReactNode => {
    const buttonProps: ButtonProps = {
      label: actionLabel,
      'aria-label': `${label}: ${actionLabel}`,
      variant: hasAccess(status) ? 'secondary' : 'tinted',
      onPress: resolveAccess,
    };
    return isPortraitPhone && status === 'denied' ? (
      <IconButton {...buttonProps} icon="cog" />
    ) : (
      <Button {...buttonProps} />
    );
  };

  return (
    <FieldRow label={label} detail={detail} leading={<IconDisc icon={icon} fill={accentName} />}>
      {action ? renderButton(action) : null}
    </FieldRow>
  );
}

export function PermissionsSection(): ReactNode {
  return (
    <RowGroup title="Access" footer="Every permission is optional. The rest of Sconce works without it.">
      {PERMISSION_NAMES.map((name) => (
        <PermissionRow key={name} name={name} />
      ))}
    </RowGroup>
  );
}
