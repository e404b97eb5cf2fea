import type { ReactNode } from 'react';

import { FieldGroup } from '../../components/FieldGroup';
import { ActionRow } from '../../components/FieldRow';
import { IconDisc } from '../../components/IconDisc';
import { StateMessage } from '../../components/StateCard';
import { ToggleRow } from '../../components/ToggleRow';
import { useHomeSettings, useUpdateHomeSettings } from '../../hooks/home/useHomeSettings';
import { useAccessStatus, useResolveAccess } from '../../hooks/permissions/usePermissions';

export function CameraAlertsSection(): ReactNode {
  const settings = useHomeSettings();
  const updateSettings = useUpdateHomeSettings();
  const status = useAccessStatus('home');
  const resolveAccess = useResolveAccess('home');

  if (status === 'unsupported')
    return (
      <StateMessage
        icon="cctv-off"
        title="Not available on this device"
        message="Camera alerts use Apple Home, which needs an iPad or iPhone."
      />
    );
  return (
    <FieldGroup
      title="Wake the screen for"
      footer="An alert chimes and shows the camera for a minute, in every profile. Sconce must be open to receive it."
    >
      <ToggleRow
        label="Doorbell"
        detail="Every time it rings"
        leading={<IconDisc icon="bell-ring" fill="amber" />}
        isOn={settings.hasDoorbellAlerts}
        onChange={(hasDoorbellAlerts) => updateSettings({ hasDoorbellAlerts })}
      />
      <ToggleRow
        label="Motion"
        leading={<IconDisc icon="motion-sensor" fill="blue" />}
        detail="At most once every 5 minutes for each camera"
        isOn={settings.hasMotionAlerts}
        onChange={(hasMotionAlerts) => updateSettings({ hasMotionAlerts })}
      />
      {status === 'denied' || status === 'undetermined' ? (
        <ActionRow
          label="Allow access to your home"
          labelColor="accent"
          detail="Alerts don’t work without it"
          onPress={resolveAccess}
        />
      ) : null}
    </FieldGroup>
  );
}
