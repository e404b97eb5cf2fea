import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { SettingsSectionId } from '../lib/settings/sectionIds';

export type RootStackParamList = {
  Onboarding: undefined;
  Pager: undefined;
  LayoutEditor: { opensAddSheet: boolean } | undefined;
  ProfileForm: { profileId: string } | undefined;
  Settings: { sectionId: SettingsSectionId } | undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;
