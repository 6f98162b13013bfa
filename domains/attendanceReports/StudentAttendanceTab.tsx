import type { Student } from '@/core/api/generated/endpoints';

export function StudentAttendanceTab(_props: { student: Student }) {
  return null;
}
