export { TaskScreen as default } from '@/domains/tasks/TaskScreen';
