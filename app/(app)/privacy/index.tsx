export { PrivacyScreen as default } from '@/domains/privacy/PrivacyScreen';
