import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { RowGroup } from '../../src/components/RowGroup';
import { ToggleRow } from '../../src/components/ToggleRow';
import type { FakeMusicSource } from '../fakes/music';

export function MusicControls({ music: { isSubscribed } }: { music: FakeMusicSource }): ReactNode {
  const isOn = useStore(isSubscribed);
  return (
    <RowGroup title="Music">
      <ToggleRow label="Subscription" isOn={isOn} onChange={(value) => isSubscribed.setState(value)} />
    </RowGroup>
  );
}
