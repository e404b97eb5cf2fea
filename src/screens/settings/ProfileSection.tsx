import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ActionRow, DisclosureRow } from '../../components/FieldRow';
import { PinSetup } from '../../components/pin/PinSetup';
import { useChildLockGuard, usePinGuard } from '../../components/pin/usePinGuards';
import { ProfileAvatar } from '../../components/profiles/ProfileAvatar';
import { RowGroup } from '../../components/RowGroup';
import { ToggleRow } from '../../components/ToggleRow';
import { useHasChildLock, usePinLock } from '../../hooks/pin/usePinLock';
import { useActiveProfile } from '../../hooks/profiles/useActiveProfile';
import { useDeleteProfile, useProfiles } from '../../hooks/profiles/useProfiles';
import { useOpenSheet } from '../../hooks/ui/useSheets';
import { CHILD_LOCK_ID } from '../../lib/pin/pinState';
import type { Profile } from '../../lib/profiles/profile';

function describeProtection({ kind, hasPin }: Profile): string {
  if (kind === 'shared') return 'Shared';
  return hasPin ? 'PIN' : 'No PIN';
}

function PeopleGroup(): ReactNode {
  const navigation = useNavigation();
  const profiles = useProfiles();
  const requirePin = usePinGuard();
  return (
    <RowGroup
      title="People"
      footer="The shared profile is open to everyone. Each person sets their PIN here, from their own profile."
    >
      {profiles.map((profile) => (
        <DisclosureRow
          key={profile.id}
          label={profile.name}
          value={describeProtection(profile)}
          leading={<ProfileAvatar profile={profile} size={38} />}
          onPress={() =>
            requirePin(profile, () => navigation.navigate('ProfileForm', { profileId: profile.id }))
          }
        />
      ))}
    </RowGroup>
  );
}

function PersonalProfileGroup({ profile }: { profile: Profile }): ReactNode {
  const pinLock = usePinLock(profile.id);
  const requirePin = usePinGuard();
  const deleteProfile = useDeleteProfile();
  const openSheet = useOpenSheet();
  return (
    <RowGroup
      title="Your profile"
      footer="A forgotten PIN can’t be recovered. The device’s owner can only erase the profile."
    >
      <DisclosureRow
        label={profile.hasPin ? 'Change PIN' : 'Set a PIN'}
        onPress={() => requirePin(profile, () => openSheet(<PinSetup profile={profile} />))}
      />
      {profile.hasPin ? (
        <DisclosureRow
          label="Remove PIN"
          onPress={() => requirePin(profile, () => void pinLock.removePin())}
        />
      ) : null}
      <ActionRow
        label="Delete profile"
        labelColor="attention"
        onPress={() => requirePin(profile, () => void deleteProfile(profile))}
      />
    </RowGroup>
  );
}

function ChildLockGroup(): ReactNode {
  const hasChildLock = useHasChildLock();
  const childLock = usePinLock(CHILD_LOCK_ID);
  const requireChildLock = useChildLockGuard();
  const openSheet = useOpenSheet();
  const chooseCode = (): void => requireChildLock(() => openSheet(<PinSetup profile={null} />));
  return (
    <RowGroup
      title="This display"
      footer="Asks for a four-digit code before Settings, editing Today, changing events and unlocking doors."
    >
      <ToggleRow
        label="Child lock"
        isOn={hasChildLock}
        onChange={(isOn) => (isOn ? chooseCode() : requireChildLock(() => void childLock.removePin()))}
      />
      {hasChildLock ? <DisclosureRow label="Change code" onPress={chooseCode} /> : null}
    </RowGroup>
  );
}

export function ProfileSection(): ReactNode {
  const profile = useActiveProfile();
  return (
    <>
      {profile.kind === 'personal' ? <PersonalProfileGroup profile={profile} /> : null}
      <PeopleGroup />
      <ChildLockGroup />
    </>
  );
}
