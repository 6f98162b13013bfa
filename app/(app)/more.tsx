export { MoreScreen as default } from '@/domains/shell/MoreScreen';
