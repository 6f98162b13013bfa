import type { Student } from '@/core/api/generated/endpoints';

export function StudentFeesTab(_props: { student: Student }) {
  return null;
}
