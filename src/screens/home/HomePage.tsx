import type { ReactNode } from 'react';

import { PageFrame } from '../../components/PageFrame';
import { AccessGate } from '../../components/permissions/AccessGate';
import { StateCard } from '../../components/StateCard';

export function HomePage(): ReactNode {
  return (
    <PageFrame title="Home">
      <AccessGate
        permission="home"
        pageId="home"
        icon="home-lock"
        title="See your home here"
        message="Sconce needs access to show your lights, locks and cameras."
        unsupportedMessage="Home control uses Apple Home, which needs an iPad or iPhone."
      >
        <StateCard
          icon="home-variant"
          title="Access allowed"
          message="This version of Sconce doesn’t control accessories."
        />
      </AccessGate>
    </PageFrame>
  );
}
