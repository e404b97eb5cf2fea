import { defineConfig } from '@playwright/test';

import { BASE_CONFIG, VIEWPORTS } from '../support/config';

export default defineConfig(BASE_CONFIG, {
  projects: Object.entries(VIEWPORTS).map(([name, viewport]) => ({
    name,
    use: { viewport, contextOptions: { reducedMotion: 'reduce' } },
  })),
});
