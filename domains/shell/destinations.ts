import type { LucideIcon } from 'lucide-react-native';

import type { Role } from '@/core/api/generated/endpoints';
import type { Tone } from '@/tokens/colors';

/** A screen that a menu or shortcut opens, and the roles to which it is offered. */
export type Destination = { label: string; icon: LucideIcon; tone: Tone; route: string; roles: Role[] };

export const allRoles: Role[] = ['admin', 'faculty', 'hr', 'management'];
export const officeRoles: Role[] = ['admin', 'management'];
export const staffManagerRoles: Role[] = ['hr', 'management'];

export function filterByRole<Item extends Destination>(destinations: Item[], role: Role) {
  return destinations.filter((destination) => destination.roles.includes(role));
}
