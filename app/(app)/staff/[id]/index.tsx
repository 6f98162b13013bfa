export { StaffProfileScreen as default } from '@/domains/staff/StaffProfileScreen';
