import { expect, test } from '../support/fixtures';
import { readMailedLink } from '../support/mail';
import { createUniqueEmail } from '../support/members';
import type { Staff } from '@/core/api/generated/endpoints';

test('HR invites a member, who gets a link and is listed as invited', async ({ college, openApp }) => {
  const email = createUniqueEmail();
  const page = await openApp(college.hr, '/staff');

  await page.getByRole('button', { name: 'Invite staff' }).click();
  await page.getByRole('textbox', { name: 'Full name' }).fill('Bhavna Sethi');
  await page.getByRole('textbox', { name: 'Email', exact: true }).fill(email);
  await page.getByRole('button', { name: 'Send invitation' }).click();

  await expect(page.getByRole('button', { name: /Bhavna Sethi.*Invited/ })).toBeVisible();
  expect(await readMailedLink(email)).toContain('/set-password');
});

test('HR revokes an invitation', async ({ college, openApp }) => {
  const invitee = { name: 'Bhavna Sethi', email: createUniqueEmail(), role: 'faculty' };
  const { id } = await college.hr.api.post<Staff>('/staff', invitee);
  const page = await openApp(college.hr, '/staff');
  await page.getByRole('button', { name: 'Bhavna Sethi' }).click();

  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Revoke invitation' }).click();
  await page.getByRole('button', { name: 'Revoke', exact: true }).click();

  await expect(page.getByText('Invitation revoked')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Bhavna Sethi' })).toBeHidden();
  expect((await college.hr.api.send('GET', `/staff/${id}`)).status).toBe(404);
});

test('HR changes a member’s role', async ({ college, openApp }) => {
  const page = await openApp(college.hr, `/staff/${college.faculty.id}`);

  await page.getByRole('button', { name: 'Edit profile' }).click();
  await page.getByRole('radio', { name: 'Admin' }).click();
  await page.getByRole('button', { name: 'Save changes' }).click();

  await expect(page.getByText('Admin · Physics')).toBeVisible();
});

test('deactivating shows the sections left behind and signs the member out', async ({ college, openApp }) => {
  const facultyPage = await openApp(college.faculty);
  await expect(facultyPage.getByRole('tab', { name: 'Dashboard' })).toBeVisible();
  const page = await openApp(college.hr, `/staff/${college.faculty.id}`);

  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name: 'Deactivate' }).click();
  await expect(page.getByRole('dialog').getByText('B.Sc Physics 1 A')).toBeVisible();
  await page.getByRole('button', { name: 'Deactivate', exact: true }).click();

  await expect(page.getByRole('button', { name: 'Reactivate' })).toBeVisible();
  await expect(facultyPage.getByText('Account disabled')).toBeVisible();
});
