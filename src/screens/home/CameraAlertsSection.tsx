import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CameraGrid } from './cameras/CameraGrid';
import { ActionRow } from '../../components/FieldRow';
import { IconDisc } from '../../components/IconDisc';
import { RowGroup, FieldSection } from '../../components/RowGroup';
import { StateMessage } from '../../components/StateCard';
import { ToggleRow } from '../../components/ToggleRow';
import { useAccessoryMap } from '../../hooks/home/useAccessories';
import { useHomeSettings, useUpdateHomeSettings } from '../../hooks/home/useHomeSettings';
import { useAccessStatus, useResolveAccess } from '../../hooks/permissions/usePermissions';
import { useMeasuredSize } from '../../hooks/ui/useMeasuredSize';
import { useScreenLayout } from '../../theme/useScreenLayout';

const PREVIEW_HEIGHT = { phone: 124, tablet: 220 };

function CameraPreviews(): ReactNode {
  const { isPhone, safeSize } = useScreenLayout();
  const [{ width }, handleLayout] = useMeasuredSize(safeSize);
  const cameraIds = useAccessoryMap((accessories) =>
    [...accessories.values()].filter(({ camera }) => camera).map(({ id }) => id),
  );
  return cameraIds.length > 0 ? (
    <FieldSection title="Your cameras" footer="Cameras and doorbells come from Apple’s Home app.">
      <View onLayout={handleLayout}>
        <CameraGrid
          cameraIds={cameraIds}
          width={width}
          height={PREVIEW_HEIGHT[isPhone ? 'phone' : 'tablet']}
        />
      </View>
    </FieldSection>
  ) : null;
}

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
    <>
      <RowGroup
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
      </RowGroup>
      <CameraPreviews />
    </>
  );
}
