export function StaffTasksCard(_props: { staffId: string }) {
  return null;
}
