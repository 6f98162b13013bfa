export { NotificationsScreen as default } from '@/domains/notifications/NotificationsScreen';
