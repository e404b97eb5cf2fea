import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { CalendarEvent } from '../lib/calendar/event';
import type { SettingsSectionId } from '../lib/settings/sectionIds';
import type { CalendarDate } from '../lib/time/calendarDate';

export type RootStackParamList = {
  Onboarding: undefined;
  Pager: undefined;
  LayoutEditor: { opensAddSheet: boolean } | undefined;
  EventEditor: { day: CalendarDate; event?: CalendarEvent };
  PhotoFrame: { albumId: string };
  ProfileForm: { profileId: string } | undefined;
  Settings: { sectionId: SettingsSectionId } | undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;
