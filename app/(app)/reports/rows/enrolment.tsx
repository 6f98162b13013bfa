export { EnrolmentRowsScreen as default } from '@/domains/reports/rows/StudentRowsScreens';
