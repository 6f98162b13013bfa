export { TeamWorksheetsScreen as default } from '@/domains/worksheets/TeamWorksheetsScreen';
