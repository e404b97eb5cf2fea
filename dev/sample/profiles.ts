import { MAX_PROFILE_COUNT } from '../../src/lib/limits';
import {
  createPersonalProfile,
  createSharedProfile,
  getInitialProfileFields,
  type Profile,
} from '../../src/lib/profiles/profile';
import type { HouseholdSize } from '../fakes/fakeContext';

/** PINs by profile identifier. */
export const SAMPLE_PINS = { mum: '1234' };

const EXTRA_NAMES = [
  'Dad',
  'Zoë',
  'Bartholomew Featherstonehaugh',
  'おばあちゃん',
  'Дедушка',
  'ليلى',
  'Nikos',
  'Priya',
  'Guest',
];

export function buildSampleProfiles(now: Date, householdSize: HouseholdSize): Profile[] {
  const shared = createSharedProfile(now);
  const profiles = [
    shared,
    {
      ...createPersonalProfile('mum', { name: 'Mum', colour: 'violet', themeId: 'ember' }, shared, now),
      hasPin: true,
    },
    createPersonalProfile('sam', { name: 'Sam', colour: 'green', themeId: 'forest' }, shared, now),
    ...EXTRA_NAMES.map((name, index) =>
      createPersonalProfile(
        `person-${index}`,
        { ...getInitialProfileFields(undefined, index), name },
        shared,
        now,
      ),
    ),
  ];
  return profiles.slice(0, householdSize === 'large' ? MAX_PROFILE_COUNT : 3);
}
