export { LeaveRequestScreen as default } from '@/domains/leave/LeaveRequestScreen';
