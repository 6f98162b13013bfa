export { StaffImportScreen as default } from '@/domains/imports/ImportScreen';
