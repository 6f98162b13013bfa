export { ProfileScreen as default } from '@/domains/profile/ProfileScreen';
