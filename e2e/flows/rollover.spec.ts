import { addSection, admitStudent } from '../support/college';
import { expect, test } from '../support/fixtures';
import type { RolloverPlan, StudentList } from '@/core/api/generated/endpoints';

test('Management starts the next year, holding one student back and setting a fee', async ({ college, openApp }) => {
  const finalSectionId = await addSection(college, { year: 2 });
  await admitStudent(college, 'Aarav Shah');
  await admitStudent(college, 'Bhavna Iyer');
  await admitStudent(college, 'Chirag Patel', { sectionId: finalSectionId });
  const page = await openApp(college.management, '/rollover');

  await page.getByRole('button', { name: 'Next: sections' }).click();
  await page.getByRole('button', { name: 'Next: hold back' }).click();
  await page.getByRole('button', { name: 'B.Sc Physics 1 A' }).click();
  await page.getByRole('checkbox', { name: 'Bhavna Iyer' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Next: fees' }).click();
  await page.getByRole('textbox', { name: 'B.Sc Physics 2 A' }).fill('63,000');
  await page.getByRole('button', { name: 'Next: review' }).click();
  await page.getByRole('button', { name: 'Start 2027-28' }).click();
  await page.getByRole('button', { name: 'Start the year' }).click();

  await expect(page.getByLabel('1 Held back')).toBeVisible();
  await expect(page.getByRole('heading', { name: '2027-28 is set up' })).toBeVisible();
  const { items } = await college.admin.api.get<StudentList>('/students');
  expect(items.map(({ name, status, sectionLabel }) => `${name}, ${status}, ${sectionLabel}`)).toEqual([
    'Aarav Shah, active, B.Sc Physics 2 A',
    'Bhavna Iyer, active, B.Sc Physics 1 A',
    'Chirag Patel, graduated, B.Sc Physics 2 A',
  ]);
  const { sections } = await college.management.api.get<RolloverPlan>('/rollover');
  expect(sections.map((section) => section.fee)).toEqual([null, 63000]);
});
