import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { FieldGroup } from '../../src/components/FieldGroup';
import { ToggleRow } from '../../src/components/ToggleRow';
import type { FakeMusicSource } from '../fakes/music';

export function MusicControls({ music: { isSubscribed } }: { music: FakeMusicSource }): ReactNode {
  const isOn = useStore(isSubscribed);
  return (
    <FieldGroup title="Music">
      <ToggleRow label="Subscription" isOn={isOn} onChange={(value) => isSubscribed.setState(value)} />
    </FieldGroup>
  );
}
