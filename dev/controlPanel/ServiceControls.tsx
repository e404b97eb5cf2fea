import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { OptionButtons } from './OptionButtons';
import { RowGroup, FieldSection } from '../../src/components/RowGroup';
import { ToggleRow } from '../../src/components/ToggleRow';
import { ACCESS_STATUSES, PERMISSION_NAMES } from '../../src/lib/permissions/access';
import type { DevSession } from '../devSession';
import { FAULT_MODES, FAULT_TARGETS } from '../fakes/fakeContext';

export function ServiceControls({ session }: { session: DevSession }): ReactNode {
  const { context, permissions } = session.services;
  const isOnline = useStore(context.isOnline);
  const usesLiveProviders = useStore(session.usesLiveProviders);
  const faultModes = useStore(context.faultModes);
  const statuses = useStore(permissions.statuses);

  const switchProviders = (isLive: boolean): void => {
    session.usesLiveProviders.setState(isLive);
    // A reconnect makes the visible queries refetch from the new source.
    context.isOnline.setState(false);
    context.isOnline.setState(true);
  };

  return (
    <>
      <RowGroup title="Network">
        <ToggleRow label="Online" isOn={isOnline} onChange={(value) => context.isOnline.setState(value)} />
        <ToggleRow
          label="Live providers"
          detail="Sends real requests"
          isOn={usesLiveProviders}
          onChange={switchProviders}
        />
      </RowGroup>
      <FieldSection title="Permissions">
        {PERMISSION_NAMES.map((name) => (
          <OptionButtons
            key={name}
            label={name}
            values={ACCESS_STATUSES}
            selectedValue={statuses[name] ?? permissions.defaultStatus}
            onSelect={(status) => permissions.changeStatus(name, status)}
          />
        ))}
      </FieldSection>
      <FieldSection title="Service faults">
        {FAULT_TARGETS.map((target) => (
          <OptionButtons
            key={target}
            label={target}
            values={FAULT_MODES}
            selectedValue={faultModes[target] ?? 'normal'}
            onSelect={(mode) => context.faultModes.setState({ [target]: mode })}
          />
        ))}
      </FieldSection>
    </>
  );
}
