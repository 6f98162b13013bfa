import type { Page } from '@playwright/test';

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

export const scenes: Scene[] = [
  { name: 'year', role: 'management', path: '/rollover' },
  ...stepNames.map((stepName): Scene => ({
    name: stepName.replace(' ', '-'),
    role: 'management',
    path: '/rollover',
    steps: (page) => openStep(page, stepName),
  })),
  { name: 'hold-back-picker', role: 'management', path: '/rollover', steps: openHoldBackPicker },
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
