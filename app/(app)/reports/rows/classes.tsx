export { MarkedClassesScreen as default } from '@/domains/attendanceReports/ClassScreens';
