import { useStore } from 'zustand';

import { getLocationKey, type City } from '../../lib/cities/city';
import { hasAccess } from '../../lib/permissions/access';
import { getWidgetCity, selectMainCity } from '../../lib/weather/locations';
import { useSession } from '../../store/appState';
import type { Session } from '../../store/session/session';
import { useSavedCities } from '../cities/useSavedCities';
import { useStoredLayout } from '../layout/useStoredLayout';
import { useAccessStatus } from '../permissions/usePermissions';
import { useActiveProfileId } from '../profiles/useActiveProfile';

/** True with the location permission, and while its status is being read, so that launch shows the cache. */
export function useCanLocate(): boolean {
  const status = useAccessStatus('location');
  return status === undefined || hasAccess(status);
}

/** Returns the active profile's main location. Null is the current location. */
export function useMainCity(): City | null {
  return selectMainCity(useStoredLayout(useActiveProfileId()), useSavedCities(), useCanLocate());
}

export function selectWeatherCity({ weatherSelection, activeProfileId }: Session, city: City | null): void {
  weatherSelection.setState({ city, profileId: activeProfileId.getState() }, true);
}

/** Returns the Weather page's location: the selection while the profile has it saved or on a widget, else the main one. */
export function useSelectedCity(): City | null {
  const profileId = useActiveProfileId();
  const selection = useStore(useSession().weatherSelection);
  const layout = useStoredLayout(profileId);
  const savedCities = useSavedCities();
  const mainCity = useMainCity();

  if (selection?.profileId !== profileId) return mainCity;
  const knownKeys = [null, ...savedCities, ...layout.map(getWidgetCity)].map(getLocationKey);
  return knownKeys.includes(getLocationKey(selection.city)) ? selection.city : mainCity;
}
