import type { Scene } from '../support/scene';

export const scenes: Scene[] = [
  { name: 'not-found', role: 'admin', path: '/no-such-screen' },
  {
    name: 'no-access',
    role: 'faculty',
    path: '/fees/day-book',
    steps: (page) => page.getByText('You can’t open this').waitFor(),
  },
];
