export { StaffScreen as default } from '@/domains/staff/StaffScreen';
