import type { HttpClient } from '../support/http';
import type { Scene } from '../support/scene';
import { searchWithoutResults } from '../support/search';
import type { Me, StaffList, TaskList } from '@/core/api/generated/endpoints';

async function findTaskPath(api: HttpClient, relation: 'assigneeId' | 'assignerId') {
  const { staff } = await api.get<Me>('/me');
  return `/tasks/${(await api.get<TaskList>(`/tasks?${relation}=${staff.id}`)).items[0]?.id}`;
}

async function findFacultyId(api: HttpClient) {
  return (await api.get<StaffList>('/staff?q=Nikhil Das')).items[0]?.id;
}

export const scenes: Scene[] = [
  { name: 'work', role: 'faculty', path: '/work' },
  { name: 'assigned', role: 'management', path: '/work?view=assigned' },
  { name: 'detail', role: 'faculty', path: (api) => findTaskPath(api, 'assigneeId') },
  { name: 'edit', role: 'management', path: async (api) => `${await findTaskPath(api, 'assignerId')}/edit` },
  {
    name: 'profile',
    role: 'hr',
    path: async (api) => `/staff/${await findFacultyId(api)}`,
  },
  { name: 'new', role: 'hr', path: '/tasks/new' },
  { name: 'staff', role: 'hr', path: async (api) => `/tasks?assigneeId=${await findFacultyId(api)}` },
  {
    name: 'cancelled',
    role: 'admin',
    path: '/work?filter=cancelled',
  },
  {
    name: 'note',
    role: 'faculty',
    path: (api) => findTaskPath(api, 'assigneeId'),
    steps: (page) => page.getByRole('button', { name: 'Add note' }).click(),
  },
  {
    name: 'no-results',
    role: 'faculty',
    path: '/work',
    async steps(page) {
      await page.getByRole('button', { name: /^Search/ }).click();
      await searchWithoutResults(page);
    },
  },
];
