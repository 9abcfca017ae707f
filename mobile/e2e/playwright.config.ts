import { defineConfig } from '@playwright/test';

import { createPlaywrightConfig } from './support/config';

/** The main flows in Chromium, against the real API and PostgreSQL holding the dev sample. */
export default defineConfig(createPlaywrightConfig('dev.serve_temporary'), {
  testMatch: '*.spec.ts',
});
