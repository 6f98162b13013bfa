export { StudentImportScreen as default } from '@/domains/imports/ImportScreen';
