import type { Page } from '@playwright/test';

import { addSection, admitStudent, type College } from '../support/college';
import type { Scene } from '../support/scene';
import { searchWithoutResults } from '../support/search';

const stepNames = ['sections', 'hold back', 'fees', 'review'];

async function openStep(page: Page, stepName: string) {
  const stepIndex = stepNames.indexOf(stepName);
  for (const name of stepNames.slice(0, stepIndex + 1))
    await page.getByRole('button', { name: `Next: ${name}` }).click();
  await page.getByText(`Step ${stepIndex + 2} of 5`).waitFor();
}

async function openHoldBackPicker(page: Page) {
  await openStep(page, 'hold back');
  await page.getByRole('button', { name: /^B\.Com 1 A/ }).click();
}

async function admitTwoYears(college: College) {
  await admitStudent(college, 'Aarav Shah');
  await admitStudent(college, 'Bhavna Iyer');
  await admitStudent(college, 'Chirag Patel', { sectionId: await addSection(college, { year: 2 }) });
}

async function startNextYear(page: Page) {
  await openStep(page, 'review');
  await page.getByRole('button', { name: 'Start 2027-28' }).click();
  await page.getByRole('button', { name: 'Start the year' }).click();
  await page.getByRole('heading', { name: '2027-28 is set up' }).waitFor();
}

export const scenes: Scene[] = [
  { name: 'year', role: 'management', path: '/rollover' },
  ...stepNames.map((stepName): Scene => ({
    name: stepName.replace(' ', '-'),
    role: 'management',
    path: '/rollover',
    steps: (page) => openStep(page, stepName),
  })),
  { name: 'hold-back-picker', role: 'management', path: '/rollover', steps: openHoldBackPicker },
  { name: 'result', role: 'management', path: '/rollover', setUpCollege: admitTwoYears, steps: startNextYear },
  {
    name: 'no-results',
    role: 'management',
    path: '/rollover',
    async steps(page) {
      await openHoldBackPicker(page);
      await searchWithoutResults(page);
    },
  },
];
