import { setPasswordFromMail, setUpCollege, submitSignIn } from '../support/accountSteps';
import { expect, test } from '../support/fixtures';
import { createUniqueEmail, signIn } from '../support/members';
import type { Me } from '@/core/api/generated/endpoints';

const NEW_PASSWORD = 'three unrelated words';

test('Acceptance check 1: a new user signs up, completes setup and is Management', async ({ openApp }) => {
  const page = await openApp(null);

  await setUpCollege(page, createUniqueEmail(), NEW_PASSWORD);

  await expect(page.getByRole('button', { name: /Collected today.*No receipts yet/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Follow-ups today 0/ })).toBeVisible();
  await page.getByRole('button', { name: 'Profile' }).click();
  await expect(page.getByText('Management', { exact: true })).toBeVisible();
});

test('a wrong password shows "Email or password incorrect"', async ({ college, openApp }) => {
  const page = await openApp(null);

  await submitSignIn(page, college.faculty.email, 'not the password');

  await expect(page.getByRole('alert')).toHaveText('Email or password incorrect');
});

test('a forgotten password is reset from the mailed link', async ({ college, openApp }) => {
  const { email } = college.management;
  const page = await openApp(null);
  await page.getByLabel('Email').fill(email);
  await page.getByRole('button', { name: 'Forgot password?' }).click();
  await page.getByRole('button', { name: 'Send link' }).click();
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible();

  await setPasswordFromMail(page, email, NEW_PASSWORD);
  await submitSignIn(page, email, NEW_PASSWORD);

  await expect(page.getByRole('tab', { name: 'Dashboard' })).toBeVisible();
});

test('a deactivated member is signed out with "Account disabled"', async ({ college, openApp }) => {
  const page = await openApp(college.faculty);
  await expect(page.getByRole('tab', { name: 'Dashboard' })).toBeVisible();

  await college.hr.api.patch(`/staff/${college.faculty.id}`, { active: false });

  await expect(page.getByRole('alert')).toHaveText('Account disabled');
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('a changed password signs in', async ({ college, openApp }) => {
  const page = await openApp(college.hr, '/profile/password');

  await page.getByLabel('Current password').fill(college.hr.password);
  await page.getByLabel('New password').fill(NEW_PASSWORD);
  await page.getByRole('button', { name: 'Save password' }).click();

  await expect(page.getByText('Password changed')).toBeVisible();
  expect((await signIn(college.hr.email, NEW_PASSWORD)).id).toBe(college.hr.id);
});

test('a password change replaces the token and keeps the phone signed in', async ({ college, openApp }) => {
  const page = await openApp(college.hr, '/profile/password');
  await page.getByLabel('Current password').fill(college.hr.password);
  await page.getByLabel('New password').fill(NEW_PASSWORD);

  await page.getByRole('button', { name: 'Save password' }).click();

  await page.waitForResponse((response) => response.url().endsWith('/events') && response.ok());
  await page.goto('/profile/devices');
  await expect(page.getByText('This phone')).toBeVisible();
  expect((await college.hr.api.send('GET', '/me')).status).toBe(401);
});

test('signing out ends the session on the server', async ({ college, openApp }) => {
  const page = await openApp(college.hr, '/profile');

  await page.getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  expect((await college.hr.api.send('GET', '/me')).status).toBe(401);
});

test('a member signs out their other devices', async ({ college, openApp }) => {
  const otherDevice = await signIn(college.hr.email);
  const page = await openApp(college.hr, '/profile/devices');

  await page.getByRole('button', { name: 'Sign out other devices' }).click();
  await page.getByLabel('Your password').fill(college.hr.password);
  await page.getByRole('button', { name: 'Sign them out' }).click();

  await expect(page.getByText('You aren’t signed in anywhere else.')).toBeVisible();
  expect((await otherDevice.api.send('GET', '/me')).status).toBe(401);
});

test('a member edits their own phone', async ({ college, openApp }) => {
  const page = await openApp(college.faculty, '/profile');

  await page.getByRole('button', { name: 'Edit phone' }).click();
  await page.getByRole('textbox', { name: 'Phone' }).fill('90000 00305');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('90000 00305')).toBeVisible();
});

test('Management changes the currency and the attendance target', async ({ college, openApp }) => {
  const page = await openApp(college.management, '/settings');

  await page.getByLabel('Attendance target').fill('80');
  await page.getByRole('button', { name: /^Currency/ }).click();
  await page.getByPlaceholder('Search').fill('kenya');
  await page.getByRole('radio', { name: 'Kenyan Shilling' }).click();
  await page.getByRole('button', { name: 'Save settings' }).click();

  await expect(page.getByText('Settings saved')).toBeVisible();
  expect((await college.faculty.api.get<Me>('/me')).institution).toMatchObject({
    currency: 'KES',
    attendanceTarget: 80,
  });
});

test('a session that ends in the middle of a form keeps the draft', async ({ college, openApp }) => {
  const page = await openApp(college.hr, '/staff/invite');
  await page.getByRole('textbox', { name: 'Full name' }).fill('Meera Nair');

  await college.hr.api.post('/auth/sign-out');
  await expect(page.getByText('Your session ended')).toBeVisible();
  await submitSignIn(page, college.hr.email, college.hr.password);
  await expect(page.getByRole('tab', { name: 'Dashboard' })).toBeVisible();
  await page.goto('/staff/invite');

  await expect(page.getByRole('textbox', { name: 'Full name' })).toHaveValue('Meera Nair');
});
