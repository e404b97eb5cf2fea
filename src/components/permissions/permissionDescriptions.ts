import type { AccentName } from '../../lib/appearance/appearance';
import type { PermissionName } from '../../lib/permissions/access';
import { AREA_ACCENTS } from '../../theme/palettes';
import type { IconName } from '../Icon';

export interface PermissionDescription {
  label: string;
  icon: IconName;
  accentName: AccentName;
}

export const PERMISSION_DESCRIPTIONS: Record<PermissionName, PermissionDescription> = {
  home: { label: 'Home', icon: 'home-variant', accentName: AREA_ACCENTS.home },
  location: { label: 'Location', icon: 'map-marker', accentName: 'blue' },
  music: { label: 'Music', icon: 'music-note', accentName: AREA_ACCENTS.music },
  calendar: { label: 'Calendar', icon: 'calendar-blank', accentName: AREA_ACCENTS.calendar },
  reminders: { label: 'Reminders', icon: 'format-list-checks', accentName: 'green' },
  photos: { label: 'Photos', icon: 'image', accentName: AREA_ACCENTS.photos },
  contacts: { label: 'Contacts', icon: 'account-multiple', accentName: 'orange' },
  notifications: { label: 'Notifications', icon: 'bell', accentName: AREA_ACCENTS.clock },
  microphone: { label: 'Microphone', icon: 'microphone', accentName: AREA_ACCENTS.home },
};
