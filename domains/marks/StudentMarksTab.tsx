import type { Student } from '@/core/api/generated/endpoints';

export function StudentMarksTab(_props: { student: Student }) {
  return null;
}
