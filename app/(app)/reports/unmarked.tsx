export { UnmarkedByFacultyScreen as default } from '@/domains/attendanceReports/ClassScreens';
