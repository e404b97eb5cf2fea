import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { CalendarEvent } from '../lib/calendar/event';
import type { Recipe, RecipeListing } from '../lib/recipes/recipe';
import type { SettingsSectionId } from '../lib/settings/sectionIds';
import type { CalendarDate } from '../lib/time/calendarDate';

export type RootStackParamList = {
  Onboarding: undefined;
  Pager: undefined;
  LayoutEditor: { opensAddSheet: boolean } | undefined;
  EventEditor: { day: CalendarDate; event?: CalendarEvent };
  NowPlaying: undefined;
  PhotoFrame: { albumId: string };
  ProfileForm: { profileId: string } | undefined;
  RecipeOverview: { listing: RecipeListing };
  CookingMode: { recipe: Recipe };
  Settings: { sectionId: SettingsSectionId } | undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;
