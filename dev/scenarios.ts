import type { HouseholdSize } from './fakes/fakeContext';
import type { StoredRecords } from './fakes/storage';
import { buildHouseholdRecords } from './sample/household';
import type { AccessStatus } from '../src/lib/permissions/access';
import { createSharedProfile } from '../src/lib/profiles/profile';

export const SCENARIO_NAMES = [
  'household',
  'first-launch',
  'empty',
  'denied',
  'offline',
  'large-household',
] as const;

export type ScenarioName = (typeof SCENARIO_NAMES)[number];

interface Scenario {
  label: string;
  accessStatus: AccessStatus;
  householdSize: HouseholdSize;
  isOnline: boolean;
  buildRecords: (now: Date) => StoredRecords;
}

const HOUSEHOLD: Scenario = {
  label: 'Sample household',
  accessStatus: 'granted',
  householdSize: 'sample',
  isOnline: true,
  buildRecords: (now) => buildHouseholdRecords(now, 'sample'),
};

export const SCENARIOS: Record<ScenarioName, Scenario> = {
  household: HOUSEHOLD,
  'first-launch': {
    ...HOUSEHOLD,
    label: 'First launch',
    accessStatus: 'undetermined',
    buildRecords: () => ({}),
  },
  empty: {
    ...HOUSEHOLD,
    label: 'Empty',
    householdSize: 'empty',
    buildRecords: (now) => ({ profiles: [createSharedProfile(now)] }),
  },
  denied: { ...HOUSEHOLD, label: 'Access denied', accessStatus: 'denied' },
  offline: { ...HOUSEHOLD, label: 'Offline', isOnline: false },
  'large-household': {
    ...HOUSEHOLD,
    label: 'Large household',
    householdSize: 'large',
    buildRecords: (now) => buildHouseholdRecords(now, 'large'),
  },
};
