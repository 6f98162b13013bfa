export { EditStaffScreen as default } from '@/domains/staff/EditStaffScreen';
