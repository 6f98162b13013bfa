export { UnmarkedClassesScreen as default } from '@/domains/attendanceReports/ClassScreens';
