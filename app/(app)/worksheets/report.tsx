export { StaffReportScreen as default } from '@/domains/worksheets/StaffReportScreen';
