import { defineConfig } from '@playwright/test';

import { baseConfig } from './e2e/support/baseConfig';
import { launchOptions } from './e2e/support/browser';

// A flow's page lives for seconds, which is too short for V8's optimizing compilers to repay their CPU time.
const args = [...(launchOptions.args ?? []), '--js-flags=--no-opt --no-maglev'];

export default defineConfig(baseConfig, { testDir: 'e2e/flows', use: { launchOptions: { ...launchOptions, args } } });
