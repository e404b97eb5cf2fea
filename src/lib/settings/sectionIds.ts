/** Every section of Settings, in order. */
export const SETTINGS_SECTION_IDS = [
  'look',
  'pages',
  'screensaver',
  'night',
  'cameraAlerts',
  'voice',
  'units',
  'profile',
  'permissions',
  'about',
] as const;

export type SettingsSectionId = (typeof SETTINGS_SECTION_IDS)[number];
