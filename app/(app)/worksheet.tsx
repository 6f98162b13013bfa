export { DailyWorksheetScreen as default } from '@/domains/worksheets/DailyWorksheetScreen';
