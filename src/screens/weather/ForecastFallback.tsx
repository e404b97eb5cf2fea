import type { ReactNode } from 'react';

import { useOpenCitySearch } from './useOpenCitySearch';
import { Button } from '../../components/Button';
import { RetryButton } from '../../components/RetryButton';
import { PageSkeleton } from '../../components/Skeleton';
import { StateCard } from '../../components/StateCard';
import { useResolveAccess } from '../../hooks/permissions/usePermissions';
import type { ForecastState } from '../../hooks/weather/useForecast';

interface ForecastFallbackProps {
  state: Exclude<ForecastState, { status: 'ready' }>;
  isCurrentLocation: boolean;
}

/** The page's loading, no-access and failed states. */
export function ForecastFallback({ state, isCurrentLocation }: ForecastFallbackProps): ReactNode {
  const resolveAccess = useResolveAccess('location');
  const openCitySearch = useOpenCitySearch();

  switch (state.status) {
    case 'loading':
      return <PageSkeleton />;
    case 'noAccess':
      return (
        <StateCard
          icon="map-marker-off"
          title="See your weather here"
          message="Add a city, or let Sconce use this device’s location."
        >
          <Button label="Find a city" variant="primary" onPress={openCitySearch} />
          <Button label="Allow access in Settings" onPress={resolveAccess} />
        </StateCard>
      );
    case 'unavailable':
      return (
        <StateCard
          icon="cloud-off-outline"
          title="Weather unavailable"
          message={`Check your connection${isCurrentLocation ? ' and that location is turned on' : ''}. Sconce will keep trying.`}
        >
          <RetryButton onPress={state.retryRequest} />
        </StateCard>
      );
  }
}
