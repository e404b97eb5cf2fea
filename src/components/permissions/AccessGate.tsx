import type { PropsWithChildren, ReactNode } from 'react';

import { useEnabledPageIds, useSetPageEnabled } from '../../hooks/pages/usePages';
import { useAccessStatus, useResolveAccess } from '../../hooks/permissions/usePermissions';
import { useShowToast } from '../../hooks/ui/useShowToast';
import type { PageId } from '../../lib/pages/pageIds';
import { hasAccess, type PermissionName } from '../../lib/permissions/access';
import { Button } from '../Button';
import type { IconName } from '../Icon';
import { useChildLockGuard } from '../pin/usePinGuards';
import { PageSkeleton } from '../Skeleton';
import { StateCard } from '../StateCard';

interface AccessGateProps extends PropsWithChildren {
  permission: PermissionName;
  pageId: PageId;
  icon: IconName;
  title: string;
  message: string;
  unsupportedMessage?: string;
}

function HidePageButton({ pageId }: { pageId: PageId }): ReactNode {
  const pageCount = useEnabledPageIds().length;
  const setPageEnabled = useSetPageEnabled();
  const requireChildLock = useChildLockGuard();
  const showToast = useShowToast();

  const hidePage = (): void => {
    setPageEnabled(pageId, false);
    showToast({
      message: 'Page hidden',
      action: { label: 'Undo', onPress: () => setPageEnabled(pageId, true) },
    });
  };
  return pageCount > 1 ? (
    <Button label="Hide this page" variant="primary" onPress={() => requireChildLock(hidePage)} />
  ) : null;
}

/** Renders a page's `children` if `permission` is granted, and otherwise its allow-access or unsupported card. */
export function AccessGate({
  permission,
  pageId,
  icon,
  title,
  message,
  unsupportedMessage = 'This page needs a service that this device doesn’t have.',
  children,
}: AccessGateProps): ReactNode {
  const status = useAccessStatus(permission);
  const resolveAccess = useResolveAccess(permission);

  if (hasAccess(status)) return children;
  if (status === undefined) {
    return <PageSkeleton />;
  }
  if (status === 'unsupported') {
    return (
      <StateCard icon={icon} title="Not available on this device" message={unsupportedMessage}>
        <HidePageButton pageId={pageId} />
      </StateCard>
    );
  }
  return (
    <StateCard icon={icon} title={title} message={message}>
      <Button label="Allow access in Settings" variant="primary" onPress={resolveAccess} />
    </StateCard>
  );
}
