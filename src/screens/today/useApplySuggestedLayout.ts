import { useSaveLayout } from '../../hooks/layout/useStoredLayout';
import { useAccessStatuses } from '../../hooks/permissions/usePermissions';
import { useActiveProfileId } from '../../hooks/profiles/useActiveProfile';
import { buildSuggestedLayout } from '../../lib/layout/suggestedLayout';
import type { WidgetType } from '../../lib/layout/widgetTypes';
import { hasAccess, PERMISSION_NAMES } from '../../lib/permissions/access';
import { useServices } from '../../services/useServices';
import { WIDGET_REGISTRY } from '../../widgets/registry';

export function useApplySuggestedLayout(): () => void {
  const { crypto } = useServices();
  const profileId = useActiveProfileId();
  const saveLayout = useSaveLayout(profileId);
  const statuses = useAccessStatuses(PERMISSION_NAMES);

  const isPermitted = (type: WidgetType): boolean => {
    const { requiredPermission } = WIDGET_REGISTRY[type].applyConfig({});
    return requiredPermission === null || hasAccess(statuses[PERMISSION_NAMES.indexOf(requiredPermission)]);
  };
  return () =>
    saveLayout(
      buildSuggestedLayout(isPermitted).map((slot) => ({
        ...slot,
        id: crypto.createId(),
        profileId,
        config: {},
      })),
    );
}
