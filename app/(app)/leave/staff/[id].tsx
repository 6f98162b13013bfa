export { StaffLeaveScreen as default } from '@/domains/leave/StaffLeaveScreen';
