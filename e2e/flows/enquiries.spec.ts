import type { Page } from '@playwright/test';

import { selectMenuAction } from '../support/actionMenu';
import { completeGuardianStep, completePersonalStep } from '../support/admission';
import { admitStudent, type College } from '../support/college';
import { TODAY } from '../support/environment';
import { expect, test } from '../support/fixtures';
import type { Enquiry, EnquiryList, Student } from '@/core/api/generated/endpoints';

function createEnquiry(college: College, fields: object = {}) {
  const body = { name: 'Rohan Gupta', phone: '90000 00555', course: 'B.Sc Physics', source: 'walk_in', ...fields };
  return college.admin.api.post<Enquiry>('/enquiries', body);
}

function getEnquiry(college: College, id: string) {
  return college.admin.api.get<Enquiry>(`/enquiries/${id}`);
}

async function listEnquiries(college: College) {
  return (await college.admin.api.get<EnquiryList>('/enquiries')).items;
}

async function fillEnquiry(page: Page, name: string, phone: string) {
  await page.getByLabel('Full name').fill(name);
  await page.getByRole('textbox', { name: 'Phone', exact: true }).fill(phone);
  await page.getByRole('radio', { name: 'B.Sc Physics' }).click();
}

test('Acceptance check 2: a 5-digit phone shows an error and saves nothing', async ({ college, openApp }) => {
  const page = await openApp(college.admin, '/enquiries');
  await expect(page.getByText('No enquiries yet')).toBeVisible();

  await page.getByRole('button', { name: 'Add enquiry' }).click();
  await fillEnquiry(page, 'Rohan Gupta', '98450');
  await page.getByRole('button', { name: 'Save enquiry' }).click();

  await expect(page.getByText('Enter a phone number with 7 to 15 digits')).toBeVisible();
  expect(await listEnquiries(college)).toEqual([]);
});

test('Acceptance check 3: a follow-up makes a new enquiry contacted and appears in the timeline', async ({
  college,
  openApp,
}) => {
  const enquiry = await createEnquiry(college);
  const page = await openApp(college.admin, `/enquiries/${enquiry.id}`);

  await page.getByRole('button', { name: 'Add follow-up' }).click();
  await page.getByLabel('Outcome').fill('Sent the prospectus.');
  await page.getByRole('radio', { name: 'In 3 days' }).click();
  await page.getByRole('button', { name: 'Save follow-up' }).click();

  await expect(page.getByLabel('Stage 2 of 4: Contacted')).toBeVisible();
  await expect(page.getByText('Sent the prospectus.')).toBeVisible();
  expect(await getEnquiry(college, enquiry.id)).toMatchObject({ status: 'contacted', nextFollowUp: '2026-10-18' });
});

test('Acceptance check 4: converting admits a student under the next number and links the enquiry', async ({
  college,
  openApp,
}) => {
  await admitStudent(college, 'Diya Menon');
  const { id } = await createEnquiry(college);
  await college.admin.api.patch(`/enquiries/${id}`, { status: 'interested' });
  const page = await openApp(college.admin, `/enquiries/${id}`);

  await page.getByRole('button', { name: 'Convert' }).click();
  await expect(page.getByLabel('Full name')).toHaveValue('Rohan Gupta');
  await completePersonalStep(page);
  await completeGuardianStep(page);
  await page.getByRole('button', { name: 'Admit student' }).click();
  await page.getByRole('tab', { name: 'Personal' }).waitFor();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByLabel('Stage 4 of 4: Converted')).toBeVisible();
  const { studentId } = await getEnquiry(college, id);
  const student = await college.admin.api.get<Student>(`/students/${studentId}`);
  expect(student).toMatchObject({ name: 'Rohan Gupta', admissionNo: '2026-0002', enquiryId: id });
});

test('a duplicate phone warns and still saves', async ({ college, openApp }) => {
  await createEnquiry(college);
  const page = await openApp(college.admin, '/enquiries/new');

  await fillEnquiry(page, 'Riya Gupta', '+91 9000000555');
  await expect(page.getByText('Rohan Gupta has an open enquiry with this number')).toBeVisible();
  await page.getByRole('button', { name: 'Save enquiry' }).click();

  await expect(page.getByRole('heading', { name: 'Riya Gupta' })).toBeVisible();
});

test('the duplicate warning opens the other enquiry and keeps the form', async ({ college, openApp }) => {
  await createEnquiry(college);
  const page = await openApp(college.admin, '/enquiries/new');
  await fillEnquiry(page, 'Riya Gupta', '9000000555');

  await page.getByRole('button', { name: 'View' }).click();
  await expect(page.getByRole('heading', { name: 'Rohan Gupta' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByLabel('Full name')).toHaveValue('Riya Gupta');
});

test('an unsaved enquiry survives a restart', async ({ college, openApp }) => {
  const page = await openApp(college.admin, '/enquiries/new');
  await fillEnquiry(page, 'Riya Gupta', '9000000555');

  await page.reload();

  await expect(page.getByLabel('Full name')).toHaveValue('Riya Gupta');
});

test('an edit shows on the enquiry', async ({ college, openApp }) => {
  const page = await openApp(college.admin, `/enquiries/${(await createEnquiry(college)).id}`);

  await selectMenuAction(page, 'Edit details');
  await page.getByLabel('Course of interest').fill('B.Com');
  await page.getByRole('button', { name: 'Save changes' }).click();

  await expect(page.getByText('B.Com · Walk-in')).toBeVisible();
});

test('an enquiry can be marked interested', async ({ college, openApp }) => {
  const page = await openApp(college.admin, `/enquiries/${(await createEnquiry(college)).id}`);

  await selectMenuAction(page, 'Mark interested');

  await expect(page.getByLabel('Stage 3 of 4: Interested')).toBeVisible();
});

test('a lost enquiry shows its reason and cannot be converted', async ({ college, openApp }) => {
  const page = await openApp(college.admin, `/enquiries/${(await createEnquiry(college)).id}`);

  await selectMenuAction(page, 'Mark lost');
  await page.getByRole('radio', { name: 'Fees too high' }).click();
  await page.getByRole('button', { name: 'Mark lost' }).click();

  await expect(page.getByText('Lost: Fees too high')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Convert' })).toBeHidden();
});

test('the due filter hides later follow-ups until All is chosen', async ({ college, openApp }) => {
  await createEnquiry(college, { nextFollowUp: TODAY });
  await createEnquiry(college, { name: 'Sana Ali', nextFollowUp: '2026-10-20' });
  const page = await openApp(college.admin, '/enquiries?filter=due');
  await expect(page.getByText('Rohan Gupta')).toBeVisible();
  await expect(page.getByText('Sana Ali')).toBeHidden();

  await page.getByRole('radio', { name: 'All 2' }).click();

  await expect(page.getByText('Sana Ali')).toBeVisible();
});
