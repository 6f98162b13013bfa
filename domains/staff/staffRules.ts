import type { Role, Staff } from '@/core/api/generated/endpoints';
import { joinDetails, roleLabels } from '@/core/format/text';

/** "Faculty · Physics" */
export function describePosition({ role, departmentName }: Staff) {
  return joinDetails(roleLabels[role], departmentName);
}

/** Undefined for a member who can sign in. */
export function getStatusLabel({ active, invitationPending }: Staff) {
  if (!active) return 'Deactivated';
  return invitationPending ? 'Invited' : undefined;
}

/** Whether the member can be given classes. HR cannot mark attendance. */
export function canTeach({ active, role }: Staff) {
  return active && role !== 'hr';
}

/** Whether `viewerRole` may grant `role` and change the members who have it. */
export function canManageRole(viewerRole: Role, role: Role) {
  return viewerRole === 'management' || (viewerRole === 'hr' && role !== 'management');
}
