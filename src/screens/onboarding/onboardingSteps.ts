import type { IconName } from '../../components/Icon';
import type { PermissionName } from '../../lib/permissions/access';

export interface Benefit {
  icon: IconName;
  text: string;
}

export interface PermissionStep {
  permission: PermissionName;
  title: string;
  benefits: Benefit[];
}

export const PRIVACY_PROMISES: Benefit[] = [
  { icon: 'account-off-outline', text: 'No account, no ads and no tracking.' },
  { icon: 'shield-lock-outline', text: 'Your profiles and settings stay on this device.' },
  { icon: 'toggle-switch-outline', text: 'Every permission is optional, and you can change it later.' },
];

export const PERMISSION_STEPS: PermissionStep[] = [
  {
    permission: 'home',
    title: 'Control your home',
    benefits: [
      { icon: 'lightbulb-on-outline', text: 'Lights, heating, locks and scenes, one tap away.' },
      { icon: 'doorbell-video', text: 'See who’s at the door and talk to them.' },
    ],
  },
  {
    permission: 'location',
    title: 'See your local weather',
    benefits: [
      {
        icon: 'weather-partly-cloudy',
        text: 'The forecast for where you are. Or skip, and pick a city instead.',
      },
      { icon: 'map-marker-radius-outline', text: 'The weather service gets only your rough position.' },
    ],
  },
  {
    permission: 'music',
    title: 'Play your music',
    benefits: [
      { icon: 'playlist-music-outline', text: 'Your Apple Music playlists, albums and radio.' },
      { icon: 'speaker-multiple', text: 'Send it to speakers around the house.' },
    ],
  },
  {
    permission: 'calendar',
    title: 'Know what’s on today',
    benefits: [
      { icon: 'calendar-check-outline', text: 'Everyone’s events, from the calendars you already use.' },
      { icon: 'car-clock', text: 'See when it’s time to leave.' },
    ],
  },
  {
    permission: 'reminders',
    title: 'Keep your lists in view',
    benefits: [
      { icon: 'check-circle-outline', text: 'Add reminders and tick them off as you pass.' },
      { icon: 'cart-outline', text: 'Send a recipe’s ingredients to your shopping list.' },
    ],
  },
  {
    permission: 'photos',
    title: 'Make it a photo frame',
    benefits: [
      { icon: 'image-multiple-outline', text: 'Show an album you choose while the display rests.' },
      { icon: 'shield-lock-outline', text: 'Your photos never leave this device.' },
    ],
  },
  {
    permission: 'contacts',
    title: 'Never miss a birthday',
    benefits: [
      { icon: 'cake-variant-outline', text: 'See whose birthday is coming up.' },
      { icon: 'eye-off-outline', text: 'Sconce reads only names and birthdays.' },
    ],
  },
];
