import type { ReactNode } from 'react';

import { useAccessStatus, useResolveAccess } from '../../hooks/permissions/usePermissions';
import { Button } from '../Button';
import { FieldRow } from '../FieldRow';
import { Icon } from '../Icon';
import { RowGroup } from '../RowGroup';

/** Shows after a refusal, and before an answer if `hasItems` says that something is waiting to ring. */
export function NotificationNotice({ hasItems }: { hasItems: boolean }): ReactNode {
  const status = useAccessStatus('notifications');
  const resolveAccess = useResolveAccess('notifications');
  return status === 'denied' || (status === 'undetermined' && hasItems) ? (
    <RowGroup>
      <FieldRow
        label="Rings only while Sconce is open"
        leading={<Icon name="bell-off-outline" color="attention" />}
      >
        <Button label="Allow" aria-label="Allow notifications" variant="tinted" onPress={resolveAccess} />
      </FieldRow>
    </RowGroup>
  ) : null;
}
