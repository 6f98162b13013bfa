export { WorkScreen as default } from '@/domains/tasks/WorkScreen';
