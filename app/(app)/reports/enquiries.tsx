export { EnquiryReportScreen as default } from '@/domains/reports/EnquiryReportScreen';
