import { createSharedProfile } from '../../src/lib/profiles/profile';

export function buildSharedProfile(overrides = {}) {
  return { ...createSharedProfile(new Date('2027-01-01T12:00Z')), ...overrides };
}
