export { RegisterScreen as default } from '@/domains/attendanceReports/RegisterScreen';
