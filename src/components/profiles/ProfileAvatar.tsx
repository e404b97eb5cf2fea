import type { ReactNode } from 'react';

import type { Profile } from '../../lib/profiles/profile';
import { IconDisc } from '../IconDisc';

export function ProfileAvatar({
  profile,
  size,
}: {
  profile: Pick<Profile, 'colour'>;
  size: number;
}): ReactNode {
  return <IconDisc icon="home-heart" size={size} fill={profile.colour} />;
}
