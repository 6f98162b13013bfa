import type { Scene } from '../support/scene';
import { searchWithoutResults } from '../support/search';

export const scenes: Scene[] = [
  { name: 'management', role: 'management', path: '/' },
  { name: 'admin', role: 'admin', path: '/' },
  { name: 'faculty', role: 'faculty', path: '/' },
  { name: 'hr', role: 'hr', path: '/' },
  {
    name: 'create-sheet',
    role: 'management',
    path: '/',
    steps: (page) => page.getByRole('button', { name: 'Create', exact: true }).click(),
  },
  { name: 'more', role: 'management', path: '/more' },
  { name: 'notifications', role: 'faculty', path: '/notifications' },
  { name: 'search', role: 'management', path: '/search' },
  {
    name: 'search-results',
    role: 'management',
    path: '/search',
    steps: (page) => page.getByRole('searchbox').fill('shah'),
  },
  { name: 'search-no-results', role: 'management', path: '/search', steps: searchWithoutResults },
];
