import { selectMenuAction } from '../support/actionMenu';
import { expect, test } from '../support/fixtures';
import { signInToDemoCollege } from '../support/members';

const TABS_BY_ROLE = [
  ['admin', ['Dashboard', 'Enquiries', 'Students', 'Work']],
  ['faculty', ['Dashboard', 'Attendance', 'Students', 'Work']],
  ['hr', ['Dashboard', 'Leave', 'Staff', 'Work']],
  ['management', ['Dashboard', 'Enquiries', 'Students', 'Work']],
] as const;

for (const [role, expectedTabs] of TABS_BY_ROLE) {
  test(`the ${role} login has its role's tabs`, async ({ openApp }) => {
    const page = await openApp(await signInToDemoCollege(role));

    await expect(page.getByRole('tab')).toHaveText(expectedTabs);
  });
}

test('a tab’s screen that is opened from a pushed screen goes back to it', async ({ college, openApp }) => {
  const page = await openApp(college.admin, `/sections/${college.sectionId}`);
  await selectMenuAction(page, 'Students');
  await page.getByRole('heading', { name: 'Students', exact: true }).waitFor();

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('heading', { name: 'B.Sc Physics 1 A' })).toBeVisible();
});

test('a tap outside a sheet closes it', async ({ college, openApp }) => {
  const page = await openApp(college.admin, '/');
  await page.getByRole('button', { name: 'Create', exact: true }).click();
  await expect(page.getByText('Apply for leave')).toBeVisible();

  await page.touchscreen.tap(200, 60);

  await expect(page.getByText('Apply for leave')).toBeHidden();
});
