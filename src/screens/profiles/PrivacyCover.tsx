import { useSyncExternalStore, type ReactNode } from 'react';

import { Background } from '../../components/Background';
import { useActiveProfile } from '../../hooks/profiles/useActiveProfile';
import { useServices } from '../../services/useServices';

/** Hides a profile with a PIN from the app switcher, which iOS captures before the app can lock it. */
export function PrivacyCover(): ReactNode {
  const { lifecycle } = useServices();
  const { hasPin } = useActiveProfile();
  const isActive = useSyncExternalStore(lifecycle.subscribe, () => lifecycle.getState() === 'active');
  return hasPin && !isActive ? <Background isPlain /> : null;
}
