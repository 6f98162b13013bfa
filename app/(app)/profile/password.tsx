export { ChangePasswordScreen as default } from '@/domains/auth/ChangePasswordScreen';
