import type { TravelMode } from '../../lib/calendar/leaveTime';
import type { IconName } from '../Icon';

export const TRAVEL_MODE_DESCRIPTIONS: Record<TravelMode, { label: string; icon: IconName }> = {
  drive: { label: 'Drive', icon: 'car' },
  walk: { label: 'Walk', icon: 'walk' },
  transit: { label: 'Public transport', icon: 'bus' },
};
