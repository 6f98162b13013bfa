import type { Page } from '@playwright/test';

import { submitSignIn } from '../support/accountSteps';
import { createEmptyCollege } from '../support/college';
import { anonymousApi, type Member } from '../support/members';
import type { Scene } from '../support/scene';
import { enableTwoStep, requireTwoStep } from '../support/twoStep';
import { confirmPassword, confirmShownKey } from '../support/twoStepSteps';

const pressButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).first().click();

/** Scenes that change an account start signed out, and use a college of their own in place of the demo college. */
function createScene(name: string, steps: Scene['steps']): Scene {
  return { name, role: 'signedOut', path: '/sign-in', steps };
}

async function openAs(page: Page, member: Member, path: string) {
  const credentials = JSON.stringify({ token: member.api.token, accountId: member.id });
  await page.evaluate((value) => localStorage.setItem('rostra.dev.credentials', value), credentials);
  await page.goto(path);
}

async function showKey(page: Page) {
  const { faculty } = await createEmptyCollege();
  await openAs(page, faculty, '/profile/two-step');
  await pressButton(page, 'Turn on');
  await confirmPassword(page, faculty);
  await page.getByText('Set up your app').waitFor();
  return faculty;
}

async function showEnabled(page: Page) {
  const { management } = await createEmptyCollege();
  await enableTwoStep(management);
  await openAs(page, management, '/profile/two-step');
  await page.getByText('Your account is protected').waitFor();
}

async function showSignInCode(page: Page) {
  const { faculty } = await createEmptyCollege();
  await enableTwoStep(faculty);
  await submitSignIn(page, faculty.email, faculty.password);
  await page.getByText('Enter your code').waitFor();
}

async function showColleagueActions(page: Page) {
  const { faculty, hr } = await createEmptyCollege();
  await enableTwoStep(faculty);
  await openAs(page, hr, `/staff/${faculty.id}`);
  await pressButton(page, 'More actions');
}

async function showDevices(page: Page) {
  const { faculty } = await createEmptyCollege();
  const { email, password } = faculty;
  for (const deviceName of ['Pixel 9', 'iPad'])
    await anonymousApi.post('/auth/sign-in', { email, password, deviceName });
  await openAs(page, faculty, '/profile/devices');
  await page.getByText('Pixel 9').waitFor();
}

export const scenes: Scene[] = [
  { name: 'off', role: 'management', path: '/profile/two-step' },
  {
    name: 'sign-out-everyone',
    role: 'management',
    path: '/profile/two-step',
    steps: (page) => pressButton(page, 'Sign out everyone else'),
  },
  createScene('key', showKey),
  createScene('recovery-codes', async (page) => confirmShownKey(page, await showKey(page))),
  createScene('on', showEnabled),
  createScene('require', async (page) => {
    await showEnabled(page);
    await page.getByRole('switch', { name: 'Require for everyone' }).click();
  }),
  createScene('required', async (page) => {
    const { faculty, management } = await createEmptyCollege();
    await requireTwoStep(management);
    await openAs(page, faculty, '/');
    await page.getByText('Two-step sign-in is required').waitFor();
  }),
  createScene('wrong-code', async (page) => {
    await showSignInCode(page);
    await page.getByLabel('Code from your app').fill('482913');
    await pressButton(page, 'Verify');
  }),
  createScene('sign-in-recovery', async (page) => {
    await showSignInCode(page);
    await pressButton(page, 'Use a recovery code');
  }),
  createScene('colleague-actions', showColleagueActions),
  createScene('reset', async (page) => {
    await showColleagueActions(page);
    await pressButton(page, 'Reset two-step sign-in');
    await page.getByLabel('Your password').waitFor();
  }),
  createScene('devices', showDevices),
];
