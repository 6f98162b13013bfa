export { DevicesScreen as default } from '@/domains/auth/DevicesScreen';
