import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DisclosureRow } from '../../components/FieldRow';
import { Icon } from '../../components/Icon';
import { IconDisc } from '../../components/IconDisc';
import { useChildLockGuard, usePinGuard } from '../../components/pin/usePinGuards';
import { ProfileAvatar } from '../../components/profiles/ProfileAvatar';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useActiveProfileId } from '../../hooks/profiles/useActiveProfile';
import { useProfiles } from '../../hooks/profiles/useProfiles';
import { useCloseSheet } from '../../hooks/ui/useSheets';
import { useShowToast } from '../../hooks/ui/useShowToast';
import { MAX_PROFILE_COUNT } from '../../lib/limits';
import type { Profile } from '../../lib/profiles/profile';
import { useAppState } from '../../store/appState';
import { activateProfile } from '../../store/profileActions';
import { useTheme } from '../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../theme/tokens';
import { useScreenLayout } from '../../theme/useScreenLayout';
import { useOpenLayoutEditor } from '../layoutEditor/useOpenLayoutEditor';

const AVATAR_SIZE = 76;

interface AvatarChoiceProps extends PropsWithChildren {
  name: string;
  isSelected?: boolean;
  hasPin?: boolean;
  onPress: () => void;
}

function AvatarChoice({
  name,
  isSelected = false,
  hasPin = false,
  onPress,
  children,
}: AvatarChoiceProps): ReactNode {
  const { colors } = useTheme();
  const { isPortraitPhone } = useScreenLayout();
  return (
    <Touchable
      aria-label={name}
      aria-selected={isSelected}
      accessibilityHint={hasPin ? 'Needs a PIN' : undefined}
      style={[styles.choice, { width: isPortraitPhone ? '33.3%' : '25%' }]}
      onPress={onPress}
    >
      <View style={[styles.ring, { borderColor: isSelected ? colors.text : 'transparent' }]}>
        {children}
        {hasPin ? (
          <View style={[styles.lockBadge, { backgroundColor: colors.surface }]}>
            <Icon name="lock" size={16} />
          </View>
        ) : null}
      </View>
      <Text
        variant="detail"
        weight={isSelected ? 'semibold' : 'medium'}
        align="center"
        numberOfLines={1}
        style={styles.name}
      >
        {name}
      </Text>
    </Touchable>
  );
}

export function ProfileSwitcherSheet(): ReactNode {
  const appState = useAppState();
  const navigation = useNavigation();
  const profiles = useProfiles();
  const activeProfileId = useActiveProfileId();
  const requirePin = usePinGuard();
  const requireChildLock = useChildLockGuard();
  const openLayoutEditor = useOpenLayoutEditor();
  const closeSheet = useCloseSheet();
  const showToast = useShowToast();

  const switchProfile = (profile: Profile): void => {
    closeSheet();
    if (profile.id !== activeProfileId) requirePin(profile, () => activateProfile(appState, profile.id));
  };
  const addPerson = (): void => {
    closeSheet();
    if (profiles.length < MAX_PROFILE_COUNT) navigation.navigate('ProfileForm');
    else
      showToast({
        message: `A display holds up to ${MAX_PROFILE_COUNT} profiles. Delete one to add another.`,
      });
  };
  const editToday = (): void => {
    closeSheet();
    openLayoutEditor();
  };
  const openSettings = (): void => {
    closeSheet();
    requireChildLock(() => navigation.navigate('Settings'));
  };

  return (
    <Sheet title="Who’s here?">
      <View style={styles.choices}>
        {profiles.map((profile) => (
          <AvatarChoice
            key={profile.id}
            name={profile.name}
            hasPin={profile.hasPin}
            isSelected={profile.id === activeProfileId}
            onPress={() => switchProfile(profile)}
          >
            <ProfileAvatar profile={profile} size={AVATAR_SIZE} />
          </AvatarChoice>
        ))}
        <AvatarChoice name="Add person" onPress={addPerson}>
          <IconDisc icon="plus" size={AVATAR_SIZE} />
        </AvatarChoice>
      </View>
      <RowGroup>
        <DisclosureRow
          label="Edit Today"
          leading={<IconDisc icon="view-dashboard-edit" fill="blue" />}
          onPress={editToday}
        />
        <DisclosureRow
          label="Settings"
          leading={<IconDisc icon="cog" fill="neutral" />}
          onPress={openSettings}
        />
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md },
  name: { maxWidth: '100%' },
  choice: { alignItems: 'center', gap: SPACING.xs, paddingHorizontal: 2 },
  ring: { padding: 4, borderWidth: 2, borderRadius: RADIUS.pill },
  lockBadge: { position: 'absolute', right: 0, bottom: 0, padding: 6, borderRadius: RADIUS.pill },
});
