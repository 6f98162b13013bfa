import type { Scene } from '../support/scene';
import type { LeaveQueue, LeaveRequestList, StaffList } from '@/core/api/generated/endpoints';

export const scenes: Scene[] = [
  { name: 'requests', role: 'hr', path: '/leave' },
  {
    name: 'decision',
    role: 'hr',
    path: '/leave',
    steps: (page) => page.getByRole('button', { name: 'Approve Nikhil Das' }).click(),
  },
  {
    name: 'review',
    role: 'hr',
    path: async (api) => `/leave/${(await api.get<LeaveQueue>('/leave-queue')).items[0]?.request.id}`,
  },
  { name: 'away', role: 'hr', path: '/leave?view=away' },
  { name: 'mine', role: 'faculty', path: '/leave' },
  { name: 'apply', role: 'faculty', path: '/leave/apply' },
  {
    name: 'rejected',
    role: 'admin',
    path: async (api) => `/leave/${(await api.get<LeaveRequestList>('/leave-requests?status=rejected')).items[0]?.id}`,
  },
  {
    name: 'staff',
    role: 'hr',
    path: async (api) => `/leave/staff/${(await api.get<StaffList>('/staff?q=Nikhil Das')).items[0]?.id}`,
  },
];
