import type { Scene } from '../support/scene';

const stepNames = ['sections', 'hold back', 'fees', 'review'];

export const scenes: Scene[] = [
  { name: 'year', role: 'management', path: '/rollover' },
  ...stepNames.map((stepName, index): Scene => ({
    name: stepName.replace(' ', '-'),
    role: 'management',
    path: '/rollover',
    async steps(page) {
      for (const name of stepNames.slice(0, index + 1))
        await page.getByRole('button', { name: `Next: ${name}` }).click();
      await page.getByText(`Step ${index + 2} of 5`).waitFor();
    },
  })),
];
