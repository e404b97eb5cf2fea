import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getInitial, type Profile } from '../../lib/profiles/profile';
import { DISC_COLORS, INK } from '../../theme/palettes';
import { RADIUS } from '../../theme/tokens';
import { IconDisc } from '../IconDisc';
import { Text } from '../Text';

interface ProfileAvatarProps {
  profile: Pick<Profile, 'name' | 'kind' | 'colour'>;
  size: number;
}

export function ProfileAvatar({ profile: { name, kind, colour }, size }: ProfileAvatarProps): ReactNode {
  const initial = getInitial(name);
  if (kind === 'shared' || initial === '')
    return <IconDisc icon={kind === 'shared' ? 'home-heart' : 'account'} size={size} fill={colour} />;
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: DISC_COLORS[colour] }]}
    >
      <Text weight="semibold" size={size * 0.42} style={styles.initial}>
        {initial}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  initial: { color: INK },
});
