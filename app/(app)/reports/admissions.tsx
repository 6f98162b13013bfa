export { AdmissionReportScreen as default } from '@/domains/reports/AdmissionReportScreen';
