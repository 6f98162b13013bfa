export { OverviewScreen as default } from '@/domains/reports/OverviewScreen';
