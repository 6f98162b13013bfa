import { defineConfig } from '@playwright/test';

import { baseConfig } from '../support/baseConfig';

export default defineConfig(baseConfig, {
  testDir: '.',
  globalSetup: [require.resolve('../support/exportPreview'), require.resolve('./contactSheets')],
  use: { deviceScaleFactor: 2 },
});
