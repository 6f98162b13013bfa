export { AttendanceReportScreen as default } from '@/domains/attendanceReports/AttendanceReportScreen';
