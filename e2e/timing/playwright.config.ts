import { defineConfig } from '@playwright/test';

import { baseConfig } from '../support/baseConfig';

export default defineConfig(baseConfig, { testDir: '.', workers: 1, fullyParallel: false, timeout: 600_000 });
