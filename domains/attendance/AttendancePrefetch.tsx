export function AttendancePrefetch() {
  return null;
}
