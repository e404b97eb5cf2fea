import { defineConfig } from '@playwright/test';

import { BASE_CONFIG, VIEWPORTS } from '../support/config';

/** Link parameters by the suffix of a project's name, as in `--project=phone-light`. */
const VARIANTS = {
  '': {},
  '-light': { theme: 'linen', fontScale: 1.3, locale: 'en-US' },
  '-photo': { theme: 'photo' },
};

export default defineConfig(BASE_CONFIG, {
  projects: Object.entries(VARIANTS).flatMap(([suffix, linkParameters]) =>
    Object.entries(VIEWPORTS).map(([name, viewport]) => ({
      name: name + suffix,
      metadata: { linkParameters },
      use: { viewport, contextOptions: { reducedMotion: 'reduce' } },
    })),
  ),
});
