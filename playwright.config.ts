import { defineConfig } from '@playwright/test';

import { BASE_CONFIG, VIEWPORTS } from './e2e/support/config';

export default defineConfig(BASE_CONFIG, {
  projects: [
    { name: 'gestures', testDir: 'e2e/gestures', use: { viewport: VIEWPORTS.tablet } },
    { name: 'benchmark', testDir: 'e2e/benchmark', timeout: 300_000, use: { viewport: VIEWPORTS.tablet } },
  ],
});
