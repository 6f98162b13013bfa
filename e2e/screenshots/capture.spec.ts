import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { createEmptyCollege, type EmptyCollege, signUp } from '../support/college';
import { expect, test } from '../support/fixtures';
import { anonymousApi, type Member, signInToDemoCollege } from '../support/members';
import type { Scene } from '../support/scene';

import { disconnectApi, failRequests, holdRequests, trackRequests } from './network';
import { OUTPUT_DIRECTORY, SCHEMES, SIZES, type State, STATES, VIEWPORTS } from './options';

const SCENES_DIRECTORY = path.join(__dirname, '../screens');
const REDRAW_DELAY_MS = 300;
/** Longer than the app takes to draw its skeletons, and to write its cache. */
const STATE_DELAY_MS = 1500;

const loadModule = createRequire(__filename);
let emptyCollege: Promise<EmptyCollege> | undefined;

/** Steps and looked-up records need the demo data, so such scenes lack some states. */
function hasState(scene: Scene, state: State): boolean {
  if (state === 'filled') return true;
  if (scene.steps || scene.role === 'signedOut' || scene.role === 'newAccount') return false;
  return state !== 'empty' || typeof scene.path === 'string';
}

async function findMember({ role }: Scene, state: State): Promise<Member | null> {
  if (role === 'signedOut') return null;
  if (role === 'newAccount') return signUp('Asha Rao');
  if (state !== 'empty') return signInToDemoCollege(role);
  emptyCollege ??= createEmptyCollege();
  return (await emptyCollege)[role];
}

async function showState(page: Page, route: string, scene: Scene, state: State) {
  const waitUntilIdle = trackRequests(page);
  if (state === 'loading') await holdRequests(page);
  if (state === 'failed') await failRequests(page);
  await page.goto(route);
  if (state === 'loading') {
    await expect(page.locator('#root > *').first()).toBeAttached();
    return page.waitForTimeout(STATE_DELAY_MS);
  }
  await waitUntilIdle();
  if (state === 'offline') {
    await page.waitForTimeout(STATE_DELAY_MS);
    await disconnectApi(page);
    await page.reload();
    await waitUntilIdle();
  }
  if (scene.steps) {
    await scene.steps(page);
    await waitUntilIdle();
  }
}

async function captureVariants(page: Page, moduleName: string, fileName: string, state: State) {
  for (const size of SIZES) {
    await page.setViewportSize(VIEWPORTS[size]);
    for (const colorScheme of SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(REDRAW_DELAY_MS);
      const directory = path.join(OUTPUT_DIRECTORY, moduleName, `${state}-${colorScheme}-${size}`);
      await page.screenshot({ path: path.join(directory, fileName) });
    }
  }
}

for (const sourceName of readdirSync(SCENES_DIRECTORY)) {
  const moduleName = path.parse(sourceName).name;
  const scenes: Scene[] = loadModule(path.join(SCENES_DIRECTORY, sourceName)).scenes;
  for (const scene of scenes) {
    for (const state of STATES.filter((candidate) => hasState(scene, candidate))) {
      test(`${moduleName}/${scene.name} ${state}`, async ({ openApp }) => {
        const member = await findMember(scene, state);
        const route = typeof scene.path === 'string' ? scene.path : await scene.path(member?.api ?? anonymousApi);
        const page = await openApp(member, 'about:blank', scene.storage);
        await showState(page, route, scene, state);
        await captureVariants(page, moduleName, `${scene.name}.png`, state);
      });
    }
  }
}
