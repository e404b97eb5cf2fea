import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useScreenSettings } from './useScreenSettings';
import type { Locale } from '../../services/system';
import { useSession } from '../../store/appState';

/** Returns the device's locale with the active profile's overrides. */
export function useLocale(): Locale {
  const deviceLocale = useStore(
    useSession().locale,
    useShallow((locale) => locale),
  );
  const { units, uses24HourClock } = useScreenSettings();
  return {
    ...deviceLocale,
    units: units ?? deviceLocale.units,
    uses24HourClock: uses24HourClock ?? deviceLocale.uses24HourClock,
  };
}
