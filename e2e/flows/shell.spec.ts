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
