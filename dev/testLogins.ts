import type { Role } from '@/core/api/generated/endpoints';

/** The password that server/dev/demo gives every account of the demo college. */
export const TEST_PASSWORD = 'rostra-demo-2468';

export const TEST_LOGINS: Record<Role, string> = {
  admin: 'admin@lakeside.example',
  faculty: 'faculty@lakeside.example',
  hr: 'hr@lakeside.example',
  management: 'management@lakeside.example',
};
