import { createScreenSettings } from '../../src/lib/settings/screenSettings';

export function buildScreenSettings(overrides = {}) {
  return { ...createScreenSettings('shared'), ...overrides };
}
