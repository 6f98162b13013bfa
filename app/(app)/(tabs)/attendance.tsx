export { AttendanceScreen as default } from '@/domains/attendance/AttendanceScreen';
