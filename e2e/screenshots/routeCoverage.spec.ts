import { readdirSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from '@playwright/test';

import { ROOT_DIRECTORY } from '../support/environment';

import { loadScenes, resolvePath } from './scenes';

const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/;

/** Returns routes such as "/students/[id]/edit". Layouts and the not-found screen have no route of their own. */
function listRoutes(): string[] {
  return readdirSync(path.join(ROOT_DIRECTORY, 'app'), { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !/^[_+]/.test(path.basename(file)))
    .map((file) => file.replace(/\.tsx$/, '').split(path.sep))
    .map((segments) => `/${segments.filter((segment) => segment !== 'index' && !segment.startsWith('(')).join('/')}`);
}

test('every route has a scene', async () => {
  const coveredRoutes = new Set<string>();
  for (const { scene } of loadScenes()) {
    coveredRoutes.add((await resolvePath(scene)).replace(/\?.*/, '').replace(UUID_PATTERN, '[id]'));
  }
  expect(listRoutes().filter((route) => !coveredRoutes.has(route))).toEqual([]);
});
