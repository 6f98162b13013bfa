export { EnquiryRowsScreen as default } from '@/domains/reports/rows/EnquiryRowsScreen';
