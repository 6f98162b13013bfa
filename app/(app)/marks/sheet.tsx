export { MarkSheetScreen as default } from '@/domains/marks/MarkSheetScreen';
