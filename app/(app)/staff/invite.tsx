export { InviteStaffScreen as default } from '@/domains/staff/InviteStaffScreen';
