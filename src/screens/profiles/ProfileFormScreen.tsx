import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { FormScrollView } from '../../components/FormScrollView';
import { ProfileAvatar } from '../../components/profiles/ProfileAvatar';
import { FieldSection } from '../../components/RowGroup';
import { ScreenFrame } from '../../components/ScreenFrame';
import { SwatchPicker } from '../../components/SwatchPicker';
import { TextField } from '../../components/TextField';
import { useDeleteProfile, useProfiles, useSaveProfile } from '../../hooks/profiles/useProfiles';
import { useFormDraft } from '../../hooks/ui/useFormDraft';
import { ACCENT_NAMES } from '../../lib/appearance/appearance';
import {
  getInitialProfileFields,
  getProfileNameError,
  profileFieldsSchema,
} from '../../lib/profiles/profile';
import type { ScreenProps } from '../../navigation/types';
import { DISC_COLORS } from '../../theme/palettes';
import { ThemeProvider, useTheme } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';
import { ThemePicker } from '../settings/ThemePicker';

/** Edits the profile in the route, or adds one. The screen takes on the chosen theme as a preview. */
export function ProfileFormScreen({ navigation, route }: ScreenProps<'ProfileForm'>): ReactNode {
  const { fontScale } = useTheme();
  const profiles = useProfiles();
  const saveProfile = useSaveProfile();
  const deleteProfile = useDeleteProfile();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const profile = profiles.find(({ id }) => id === route.params?.profileId);
  const { fields, updateFields, clearDraft } = useFormDraft(
    'profile',
    profileFieldsSchema,
    getInitialProfileFields(profile, profiles.length),
    profile?.id ?? 'new',
  );
  const nameError = getProfileNameError(
    fields.name,
    profiles.filter((other) => other !== profile),
  );

  const submitProfile = (): void => {
    setIsSubmitted(true);
    if (nameError) return;
    clearDraft();
    navigation.goBack();
    saveProfile(fields, profile);
  };
  const removeProfile = async (): Promise<void> => {
    // Deleting the active profile has already reset the stack.
    if (profile && (await deleteProfile(profile)) && navigation.isFocused()) navigation.goBack();
  };

  return (
    <ThemeProvider themeId={fields.themeId} accentName={null} fontScale={fontScale}>
      <ScreenFrame
        title={profile ? 'Edit profile' : 'Add person'}
        onClose={() => navigation.goBack()}
        onSave={submitProfile}
      >
        <FormScrollView>
          <View style={styles.identity}>
            <ProfileAvatar profile={{ ...fields, kind: profile?.kind ?? 'personal' }} size={78} />
            <View style={styles.name}>
              <TextField
                label="Name"
                placeholder="First name"
                autoCapitalize="words"
                autoCorrect={false}
                value={fields.name}
                error={isSubmitted ? nameError : null}
                onChangeText={(name) => updateFields({ name })}
              />
            </View>
          </View>
          <FieldSection title="Colour">
            <SwatchPicker
              label="Colour"
              names={ACCENT_NAMES}
              fills={DISC_COLORS}
              selectedName={fields.colour}
              onSelect={(colour) => updateFields({ colour })}
            />
          </FieldSection>
          <FieldSection
            title="Theme"
            footer={
              profile
                ? undefined
                : 'They start with a copy of the shared Today page, cities and settings, and can add a PIN in Settings.'
            }
          >
            <ThemePicker selectedThemeId={fields.themeId} onSelect={(themeId) => updateFields({ themeId })} />
          </FieldSection>
          {profile?.kind === 'personal' ? (
            <Button
              label="Delete profile"
              icon="trash-can-outline"
              variant="destructive"
              onPress={() => void removeProfile()}
            />
          ) : null}
        </FormScrollView>
      </ScreenFrame>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', gap: SPACING.lg },
  name: { flex: 1 },
});
