export { WorksheetHistoryScreen as default } from '@/domains/worksheets/WorksheetHistoryScreen';
