import type { ReactNode } from 'react';

import { ActionRow } from '../../src/components/FieldRow';
import { RowGroup } from '../../src/components/RowGroup';
import type { FakeServices } from '../fakes/createFakeServices';
import type { FakeHome } from '../fakes/home';

const HOME_ACTIONS: Record<string, (home: FakeHome) => void> = {
  'Ring the doorbell': (home) => home.emitAlert('doorbell'),
  'Move in the garden': (home) => home.emitAlert('motion', 'garden'),
  'Open the patio door': (home) => home.reportState('patio-door', { door: 'open' }),
  'Jam the front door': (home) => home.reportState('front-door', { lock: 'jammed' }),
  'Set off the smoke alarm': (home) => home.reportState('smoke-alarm', { isDetected: true }),
};

export function HomeControls({ services }: { services: FakeServices }): ReactNode {
  return (
    <RowGroup title="Home">
      {Object.entries(HOME_ACTIONS).map(([label, runAction]) => (
        <ActionRow
          key={label}
          label={label}
          onPress={() => {
            services.permissions.isSettingsOpen.setState(false);
            runAction(services.home);
          }}
        />
      ))}
    </RowGroup>
  );
}
