export { AdmissionRowsScreen as default } from '@/domains/reports/rows/StudentRowsScreens';
