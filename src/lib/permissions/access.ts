export const PERMISSION_NAMES = [
  'home',
  'location',
  'music',
  'calendar',
  'reminders',
  'photos',
  'contacts',
  'notifications',
  'microphone',
] as const;

export type PermissionName = (typeof PERMISSION_NAMES)[number];

export const ACCESS_STATUSES = ['undetermined', 'granted', 'limited', 'denied', 'unsupported'] as const;

export type AccessStatus = (typeof ACCESS_STATUSES)[number];

export function hasAccess(status: AccessStatus | undefined): boolean {
  return status === 'granted' || status === 'limited';
}
