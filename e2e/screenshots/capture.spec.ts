import path from 'node:path';

import type { Page } from '@playwright/test';

import { createCollege, createEmptyCollege, type EmptyCollege, signUp } from '../support/college';
import { expect, test } from '../support/fixtures';
import { type Member, signInToDemoCollege } from '../support/members';
import type { Scene } from '../support/scene';

import { listControlViolations } from './accessibility';
import { disconnectApi, failRequests, holdRequests, lengthenNames, trackRequests } from './network';
import { OUTPUT_DIRECTORY, SCHEMES, type Size, SIZES, type State, STATES, VIEWPORTS } from './options';
import { loadScenes, resolvePath } from './scenes';
import { scaleText } from './textScale';

const LARGE_TEXT_SCALE = 2;
const REDRAW_DELAY_MS = 300;
/** Longer than the app takes to draw its skeletons, and to write its cache. */
const STATE_DELAY_MS = 1500;

/** Each font scale gets a page of its own, because a change of scale remounts the header and closes its sheets. */
const FONT_SCALE_GROUPS = [
  { fontScale: 1, sizes: SIZES.filter((size) => size !== 'large-text') },
  { fontScale: LARGE_TEXT_SCALE, sizes: SIZES.filter((size) => size === 'large-text') },
].filter(({ sizes }) => sizes.length > 0);

let emptyCollege: Promise<EmptyCollege> | undefined;

/** Steps and looked-up records need the demo data, so such scenes lack some states. */
function hasState(scene: Scene, state: State): boolean {
  if (state === 'filled') return true;
  if (scene.steps || scene.role === 'signedOut' || scene.role === 'newAccount') return false;
  return state !== 'empty' || typeof scene.path === 'string';
}

async function findMember({ role, setUpCollege }: Scene, state: State): Promise<Member | null> {
  if (role === 'signedOut') return null;
  if (role === 'newAccount') return signUp('Asha Rao');
  if (setUpCollege) {
    const college = await createCollege();
    await setUpCollege(college);
    return college[role];
  }
  if (state !== 'empty') return signInToDemoCollege(role);
  emptyCollege ??= createEmptyCollege();
  return (await emptyCollege)[role];
}

async function showState(page: Page, route: string, scene: Scene, state: State) {
  const waitUntilIdle = trackRequests(page);
  if (state === 'loading') await holdRequests(page);
  if (state === 'failed') await failRequests(page);
  if (state === 'long-names') await lengthenNames(page);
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

async function captureVariants(page: Page, moduleName: string, fileName: string, state: State, sizes: Size[]) {
  for (const size of sizes) {
    await page.setViewportSize(VIEWPORTS[size]);
    await page.waitForTimeout(REDRAW_DELAY_MS);
    if (size === 'large-text') await scaleText(page, LARGE_TEXT_SCALE);
    for (const colorScheme of SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(REDRAW_DELAY_MS);
      const directory = path.join(OUTPUT_DIRECTORY, moduleName, `${state}-${colorScheme}-${size}`);
      await page.screenshot({ path: path.join(directory, fileName) });
    }
    expect.soft(await listControlViolations(page), `controls at size ${size}`).toEqual([]);
  }
}

for (const { moduleName, scene } of loadScenes()) {
  for (const state of STATES.filter((candidate) => hasState(scene, candidate))) {
    for (const { fontScale, sizes } of FONT_SCALE_GROUPS) {
      test(`${moduleName}/${scene.name} ${state} ${sizes.join(',')}`, async ({ openApp }) => {
        const member = await findMember(scene, state);
        const route = await resolvePath(scene);
        const page = await openApp(member, 'about:blank', {
          ...scene.storage,
          'rostra.dev.fontScale': String(fontScale),
        });
        await showState(page, route, scene, state);
        await captureVariants(page, moduleName, `${scene.name}.png`, state, sizes);
        await page.unrouteAll({ behavior: 'ignoreErrors' });
      });
    }
  }
}
