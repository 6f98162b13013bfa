export { BalancesScreen as default } from '@/domains/reports/BalancesScreen';
