import type { Page } from '@playwright/test';

import type { Role } from '@/core/api/generated/endpoints';

import type { College } from './college';
import type { HttpClient } from './http';

/** One picture of `npm run screenshots`. Each file in e2e/screens exports a list named `scenes`. */
export type Scene = {
  name: string;
  /** A test login of the demo college, an account that has no institution yet, or nobody. */
  role: Role | 'newAccount' | 'signedOut';
  /** The route, or a function that looks up the record for it as `role`. */
  path: string | ((api: HttpClient) => Promise<string>);
  /** Taps and typing before the picture. Scenes share the demo college, so steps save nothing to it. */
  steps?: (page: Page) => Promise<unknown>;
  /** Fills a new college, which replaces the demo college so that `steps` may save. `path` must be a string. */
  setUpCollege?: (college: College) => Promise<unknown>;
  /** Initial localStorage entries, which set the switches of dev/services. */
  storage?: Record<string, string>;
};
