export { SubmittedWorksheetScreen as default } from '@/domains/worksheets/SubmittedWorksheetScreen';
