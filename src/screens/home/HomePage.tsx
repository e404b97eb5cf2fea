import type { ReactNode } from 'react';

import { HomeDashboard } from './HomeDashboard';
import { HomeSwitchButton } from './HomeSwitchButton';
import { Button } from '../../components/Button';
import { PageFrame } from '../../components/PageFrame';
import { AccessGate } from '../../components/permissions/AccessGate';
import { RetryButton } from '../../components/RetryButton';
import { PageSkeleton } from '../../components/Skeleton';
import { StateCard } from '../../components/StateCard';
import { useHomeAvailability } from '../../hooks/home/useHomeAvailability';
import { useHomes } from '../../hooks/home/useHomes';
import { useResolveAccess } from '../../hooks/permissions/usePermissions';
import { useShowToast } from '../../hooks/ui/useShowToast';
import type { ServiceErrorKind } from '../../lib/serviceError';
import { useServices } from '../../services/useServices';

const HOME_APP_URL = 'com.apple.home://';

const FAILURE_MESSAGES: Record<ServiceErrorKind, string> = {
  unreachable: 'Nothing in your home is responding. Check this device’s Wi-Fi and your home hub.',
  timeout: 'Apple Home took too long to answer.',
  refused: 'Apple Home refused the request. Check that Sconce is still allowed to use it.',
  invalidResponse: 'Apple Home sent an answer that Sconce couldn’t read.',
};

function EmptyHomeCard({ title, message }: { title: string; message: string }): ReactNode {
  const { browser } = useServices();
  const showToast = useShowToast();
  const openHomeApp = (): void =>
    void browser
      .openUrl(HOME_APP_URL)
      .catch(() => showToast({ message: 'Couldn’t open the Home app. Check that it is installed.' }));
  return (
    <StateCard icon="home-plus" title={title} message={message}>
      <Button label="Open the Home app" variant="primary" onPress={openHomeApp} />
      <HomeSwitchButton />
    </StateCard>
  );
}

function HomeContent(): ReactNode {
  const availability = useHomeAvailability();
  const resolveAccess = useResolveAccess('home');
  switch (availability.status) {
    case 'ready':
      return <HomeDashboard key={availability.homeId} homeId={availability.homeId} />;
    case 'loading':
      return <PageSkeleton />;
    case 'noHome':
      return (
        <EmptyHomeCard
          title="No home yet"
          message="Set up a home in Apple’s Home app and it will appear here."
        />
      );
    case 'noAccessories':
      return (
        <EmptyHomeCard
          title="No accessories yet"
          message="Add lights, locks or cameras in Apple’s Home app."
        />
      );
    case 'failed':
      return (
        <StateCard
          icon="home-alert"
          title="Can’t reach your home"
          message={FAILURE_MESSAGES[availability.cause]}
        >
          <RetryButton onPress={availability.reloadHomes} />
          <Button label="Allow access in Settings" onPress={resolveAccess} />
          <HomeSwitchButton />
        </StateCard>
      );
  }
}

export function HomePage(): ReactNode {
  const { homes = [], selectedHome } = useHomes();
  return (
    <PageFrame title={selectedHome && homes.length > 1 ? selectedHome.name : 'Home'}>
      <AccessGate
        permission="home"
        pageId="home"
        icon="home-lock"
        title="See your home here"
        message="Sconce needs access to show your lights, locks and cameras."
        unsupportedMessage="Home control uses Apple Home, which needs an iPad or iPhone."
      >
        <HomeContent />
      </AccessGate>
    </PageFrame>
  );
}
