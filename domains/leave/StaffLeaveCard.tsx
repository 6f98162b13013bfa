export function StaffLeaveCard(_props: { staffId: string }) {
  return null;
}
