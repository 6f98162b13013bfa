export { SignUpScreen as default } from '@/domains/auth/SignUpScreen';
