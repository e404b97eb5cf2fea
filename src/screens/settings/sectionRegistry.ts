import type { ComponentType } from 'react';

import { AboutSection } from './AboutSection';
import { LookSection } from './LookSection';
import { NightSection } from './NightSection';
import { PagesSection } from './PagesSection';
import { PermissionsSection } from './PermissionsSection';
import { ProfileSection } from './ProfileSection';
import { ScreensaverSection } from './ScreensaverSection';
import { UnitsSection } from './UnitsSection';
import { VoiceSection } from './VoiceSection';
import type { IconName } from '../../components/Icon';
import type { DiscFill } from '../../components/IconDisc';
import type { SettingsSectionId } from '../../lib/settings/sectionIds';
import { CameraAlertsSection } from '../home/CameraAlertsSection';

interface SectionDefinition {
  title: string;
  icon: IconName;
  fill: DiscFill;
  Section: ComponentType;
}

export const SECTION_REGISTRY: Record<SettingsSectionId, SectionDefinition> = {
  look: { title: 'Look', icon: 'palette', fill: 'blue', Section: LookSection },
  pages: { title: 'Pages', icon: 'view-carousel', fill: 'violet', Section: PagesSection },
  screensaver: { title: 'Screensaver', icon: 'image', fill: 'pink', Section: ScreensaverSection },
  night: { title: 'Night', icon: 'weather-night', fill: 'violet', Section: NightSection },
  cameraAlerts: { title: 'Camera alerts', icon: 'cctv', fill: 'amber', Section: CameraAlertsSection },
  voice: { title: 'Voice and shortcuts', icon: 'microphone', fill: 'blue', Section: VoiceSection },
  units: { title: 'Units and cities', icon: 'map-marker', fill: 'green', Section: UnitsSection },
  profile: { title: 'Profile and PIN', icon: 'account-circle', fill: 'orange', Section: ProfileSection },
  permissions: { title: 'Permissions', icon: 'shield-check', fill: 'green', Section: PermissionsSection },
  about: { title: 'About', icon: 'information', fill: 'neutral', Section: AboutSection },
};
