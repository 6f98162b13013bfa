import type { Scene } from '../support/scene';

export const scenes: Scene[] = [
  { name: 'week', role: 'faculty', path: '/timetable' },
  { name: 'period-times', role: 'admin', path: '/periods' },
  { name: 'edit-period-times', role: 'admin', path: '/periods/edit' },
  { name: 'holidays', role: 'admin', path: '/holidays' },
  {
    name: 'holiday',
    role: 'admin',
    path: '/holidays',
    steps: (page) => page.getByRole('button', { name: 'College festival' }).click(),
  },
];
