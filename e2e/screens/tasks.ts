import type { HttpClient } from '../support/http';
import type { Scene } from '../support/scene';
import type { Me, StaffList, TaskList } from '@/core/api/generated/endpoints';

async function findTaskPath(api: HttpClient, relation: 'assigneeId' | 'assignerId') {
  const { staff } = await api.get<Me>('/me');
  return `/tasks/${(await api.get<TaskList>(`/tasks?${relation}=${staff.id}`)).items[0]?.id}`;
}

export const scenes: Scene[] = [
  { name: 'work', role: 'faculty', path: '/work' },
  { name: 'assigned', role: 'management', path: '/work?view=assigned' },
  { name: 'detail', role: 'faculty', path: (api) => findTaskPath(api, 'assigneeId') },
  { name: 'edit', role: 'management', path: async (api) => `${await findTaskPath(api, 'assignerId')}/edit` },
  {
    name: 'profile',
    role: 'hr',
    path: async (api) => `/staff/${(await api.get<StaffList>('/staff?q=Nikhil Das')).items[0]?.id}`,
  },
  { name: 'new', role: 'hr', path: '/tasks/new' },
];
