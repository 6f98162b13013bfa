import { submitSignIn } from '../support/accountSteps';
import { expect, test } from '../support/fixtures';
import { requireTwoStep } from '../support/twoStep';
import { confirmPassword, confirmShownKey } from '../support/twoStepSteps';

test('a required setup interrupts a form, keeps its draft, and guards the next sign-in', async ({
  college,
  openApp,
}) => {
  const { hr, management } = college;
  const page = await openApp(hr, '/staff/invite');
  await page.getByLabel('Full name').fill('Bhavna Sethi');

  await requireTwoStep(management);
  await page.getByRole('button', { name: 'Set it up' }).click();
  await confirmPassword(page, hr);
  const [recoveryCode] = await confirmShownKey(page, management);
  await page.getByRole('button', { name: 'I’ve saved them' }).click();
  await expect(page.getByText('Two-step sign-in is required')).toBeHidden();

  await management.api.post('/institution/sign-out', { password: management.password });
  await submitSignIn(page, hr.email, hr.password);
  await page.getByRole('button', { name: 'Use a recovery code' }).click();
  await page.getByLabel('Recovery code').fill(recoveryCode!);
  await page.getByRole('button', { name: 'Verify' }).click();
  await expect(page.getByRole('tab', { name: 'Dashboard' })).toBeVisible();

  await page.goto('/staff/invite');
  await expect(page.getByLabel('Full name')).toHaveValue('Bhavna Sethi');
});
