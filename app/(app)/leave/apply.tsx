export { ApplyForLeaveScreen as default } from '@/domains/leave/ApplyForLeaveScreen';
