export { ReceiptRowsScreen as default } from '@/domains/reports/rows/ReceiptRowsScreen';
