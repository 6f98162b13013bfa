export { SettingsScreen as default } from '@/domains/institution/SettingsScreen';
