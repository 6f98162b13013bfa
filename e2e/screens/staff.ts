import type { HttpClient } from '../support/http';
import type { Scene } from '../support/scene';
import { searchWithoutResults } from '../support/search';
import type { StaffList } from '@/core/api/generated/endpoints';

function findProfile(query: string, suffix = '') {
  return async (api: HttpClient) => `/staff/${(await api.get<StaffList>(`/staff?${query}`)).items[0]?.id}${suffix}`;
}

export const scenes: Scene[] = [
  { name: 'list', role: 'hr', path: '/staff' },
  { name: 'profile', role: 'hr', path: findProfile('q=faculty@') },
  { name: 'profile-for-colleague', role: 'admin', path: findProfile('q=faculty@') },
  { name: 'invited', role: 'hr', path: findProfile('invitationPending=true') },
  { name: 'deactivated', role: 'hr', path: findProfile('active=false') },
  {
    name: 'deactivate',
    role: 'hr',
    path: findProfile('q=faculty@'),
    async steps(page) {
      await page.getByRole('button', { name: 'More actions' }).click();
      await page.getByRole('button', { name: 'Deactivate' }).click();
      await page.getByText('Ask the office').waitFor();
    },
  },
  { name: 'invite', role: 'management', path: '/staff/invite' },
  { name: 'edit', role: 'hr', path: findProfile('q=faculty@', '/edit') },
  { name: 'no-results', role: 'hr', path: '/staff', steps: searchWithoutResults },
];
