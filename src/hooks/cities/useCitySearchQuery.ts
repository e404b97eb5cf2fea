import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { CitySearchResult } from '../../lib/cities/city';
import { useServices } from '../../services/useServices';

export function useCitySearchQuery(query: string): UseQueryResult<CitySearchResult[]> {
  const { weather } = useServices();
  return useQuery({
    queryKey: ['citySearch', query],
    queryFn: ({ signal }) => weather.searchCities(query, signal),
    staleTime: Infinity,
    refetchOnReconnect: true,
  });
}
