export { AttentionScreen as default } from '@/domains/reports/AttentionScreen';
