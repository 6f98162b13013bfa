export { RolloverScreen as default } from '@/domains/rollover/RolloverScreen';
