import { defineConfig } from '@playwright/test';

import { createPlaywrightConfig } from './support/config';

/** Every screen and state, on the data imported at DATABASE_URL. */
export default defineConfig(createPlaywrightConfig('dev.serve'), {
  testDir: 'screenshots',
  testMatch: '*.ts',
  use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
  projects: [
    { name: 'en', use: { locale: 'en-HK' } },
    { name: 'zh', use: { locale: 'zh-HK' } },
  ],
});
