import type { Page } from '@playwright/test';

import { completeGuardianStep, completePersonalStep } from '../support/admission';
import { addSection, admitStudent } from '../support/college';
import { expect, test } from '../support/fixtures';
import { pickDate, pickOption } from '../support/pickers';

async function selectAction(page: Page, name: string) {
  await page.getByRole('button', { name: 'More actions' }).click();
  await page.getByRole('button', { name }).click();
}

test('an admission gets the next number and opens the record', async ({ college, openApp }) => {
  await admitStudent(college, 'Aarav Shah');
  await addSection(college, { course: 'B.Com' });
  await addSection(college, { course: 'B.Com', name: 'B' });
  const page = await openApp(college.admin, '/students/new');

  await completePersonalStep(page, { name: 'Diya Menon', phone: '9000000555' });
  await completeGuardianStep(page);
  await pickOption(page, 'Course', 'B.Com');
  await page.getByRole('radio', { name: 'Year 1 · B' }).click();
  await page.getByRole('button', { name: 'Admit student' }).click();

  await expect(page.getByRole('heading', { name: 'Diya Menon' })).toBeVisible();
  await expect(page.getByText('2026-0002', { exact: true })).toBeVisible();
  await expect(page.getByText('B.Com · Year 1 · B')).toBeVisible();
});

test('the form warns about a likely duplicate', async ({ college, openApp }) => {
  await admitStudent(college, 'Zoë Núñez');
  const page = await openApp(college.admin, '/students/new');

  await completePersonalStep(page, { name: 'Zoe Nunez', phone: '9000000555' });

  await expect(page.getByText('This student may already be here')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Zoë Núñez' })).toBeVisible();
});

test('a missing date above the visible fields is scrolled into view', async ({ college, openApp }) => {
  const page = await openApp(college.admin, '/students/new');
  await page.setViewportSize({ width: 320, height: 400 });
  await page.getByRole('textbox', { name: 'Full name' }).fill('Diya Menon');
  await page.getByRole('textbox', { name: 'Address' }).click();
  await expect(page.getByRole('button', { name: 'Date of birth:' })).not.toBeInViewport();

  await page.getByRole('button', { name: 'Next: guardian' }).click();

  await expect(page.getByText('Choose the date of birth')).toBeInViewport();
});

test('an admission draft survives a restart', async ({ college, openApp }) => {
  const page = await openApp(college.admin, '/students/new');
  await completePersonalStep(page, { name: 'Diya Menon', phone: '9000000555' });

  await page.reload();

  await expect(page.getByRole('textbox', { name: 'Full name' })).toHaveValue('Diya Menon');
});

test('search ignores case and accents', async ({ college, openApp }) => {
  await admitStudent(college, 'Aarav Shah');
  await admitStudent(college, 'Elena Muñoz');
  const page = await openApp(college.faculty, '/students');
  await expect(page.getByRole('button', { name: 'Aarav Shah' })).toBeVisible();

  await page.getByRole('searchbox').fill('MUN');

  await expect(page.getByRole('button', { name: 'Aarav Shah' })).toBeHidden();
  await expect(page.getByRole('button', { name: 'Elena Muñoz' })).toBeVisible();
});

test('an edit shows in the list after going back', async ({ college, openApp }) => {
  await admitStudent(college, 'Diya Menon');
  const page = await openApp(college.admin, '/students');
  await page.getByRole('button', { name: 'Diya Menon' }).click();

  await page.getByRole('button', { name: 'Edit student' }).click();
  await page.getByRole('textbox', { name: 'Full name' }).fill('Diya Nair');
  await page.getByRole('button', { name: 'Save changes' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: /Diya Nair.*2026-0001/ })).toBeVisible();
});

test('a dated transfer splits the section history', async ({ college, openApp }) => {
  const student = await admitStudent(college, 'Diya Menon');
  await addSection(college, { name: 'B' });
  const page = await openApp(college.admin, `/students/${student.id}`);

  await selectAction(page, 'Transfer to another section');
  await pickOption(page, 'New section', 'B.Sc Physics 1 B');
  await pickDate(page, 'From', '2026-10-01');
  await page.getByRole('button', { name: 'Transfer', exact: true }).click();

  await expect(page.getByText('B.Sc Physics · Year 1 · B')).toBeVisible();
  await expect(page.getByText('1 Jul 2026 – 30 Sep 2026')).toBeVisible();
});

test('a withdrawn student can be readmitted', async ({ college, openApp }) => {
  const student = await admitStudent(college, 'Diya Menon');
  const page = await openApp(college.admin, `/students/${student.id}`);
  await selectAction(page, 'Withdraw');
  await page.getByRole('button', { name: 'Withdraw', exact: true }).click();
  await expect(page.getByText('1 Jul 2026 – 14 Oct 2026')).toBeVisible();

  await selectAction(page, 'Readmit');
  await page.getByRole('button', { name: 'Readmit', exact: true }).click();

  await expect(page.getByText('From 15 Oct 2026')).toBeVisible();
});

test('a section link filters the list until it is cleared', async ({ college, openApp }) => {
  const sectionId = await addSection(college, { name: 'B' });
  await admitStudent(college, 'Aarav Shah');
  await admitStudent(college, 'Diya Menon', { sectionId });
  const page = await openApp(college.admin, `/students?sectionId=${sectionId}`);
  await expect(page.getByRole('button', { name: 'Diya Menon' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Aarav Shah' })).toBeHidden();

  await pickOption(page, 'Section', 'All sections');

  await expect(page.getByRole('button', { name: 'Aarav Shah' })).toBeVisible();
});
