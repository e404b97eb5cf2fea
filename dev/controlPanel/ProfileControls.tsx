import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { FieldRow } from '../../src/components/FieldRow';
import { RowGroup } from '../../src/components/RowGroup';
import { ToggleRow } from '../../src/components/ToggleRow';
import type { FakeServices } from '../fakes/createFakeServices';
import { SAMPLE_PINS } from '../sample/profiles';

export function ProfileControls({ services }: { services: FakeServices }): ReactNode {
  const { outcome } = services.ownerAuthentication;
  const hasPasscode = useStore(outcome) !== 'noPasscode';
  return (
    <RowGroup title="Profiles">
      <FieldRow label="Mum’s PIN" value={SAMPLE_PINS.mum} />
      <ToggleRow
        label="Device has a passcode"
        isOn={hasPasscode}
        onChange={(isOn) => outcome.setState(isOn ? 'authenticated' : 'noPasscode')}
      />
    </RowGroup>
  );
}
