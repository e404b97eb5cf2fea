import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { HeaderTimerChip } from '../../components/clock/HeaderTimerChip';
import { MicrophoneButton } from '../../components/commands/MicrophoneButton';
import { ProfileAvatar } from '../../components/profiles/ProfileAvatar';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useActiveProfile } from '../../hooks/profiles/useActiveProfile';
import { useLocale } from '../../hooks/settings/useLocale';
import { useNow } from '../../hooks/time/useNow';
import { useOpenSheet } from '../../hooks/ui/useSheets';
import type { PageId } from '../../lib/pages/pageIds';
import { formatShortTime } from '../../lib/time/format';
import { SPACING, TOUCH_TARGET_SIZE } from '../../theme/tokens';
import { useScreenLayout } from '../../theme/useScreenLayout';
import { MissedRingButton } from '../home/cameras/MissedRing';
import { ProfileSwitcherSheet } from '../profiles/ProfileSwitcherSheet';

function HeaderClock(): ReactNode {
  const time = formatShortTime(useNow(), useLocale());
  return (
    <Text variant="heading" weight="medium" isTabular style={styles.clock}>
      {time}
    </Text>
  );
}

function AvatarButton(): ReactNode {
  const profile = useActiveProfile();
  const openSheet = useOpenSheet();
  return (
    <Touchable
      aria-label={`Profile menu, ${profile.name}`}
      onPress={() => openSheet(<ProfileSwitcherSheet />)}
    >
      <ProfileAvatar profile={profile} size={TOUCH_TARGET_SIZE} />
    </Touchable>
  );
}

/** The controls at the end of every page's header. */
export function PageAccessories({ pageId }: { pageId: PageId }): ReactNode {
  const { isPortraitPhone } = useScreenLayout();
  const hasClock = pageId !== 'today' && !isPortraitPhone;
  return (
    <>
      <HeaderTimerChip />
      <MissedRingButton />
      {hasClock ? <HeaderClock /> : null}
      <MicrophoneButton />
      <AvatarButton />
    </>
  );
}

const styles = StyleSheet.create({ clock: { marginHorizontal: SPACING.sm } });
