export { LeaveScreen as default } from '@/domains/leave/LeaveScreen';
