export { StaffTasksScreen as default } from '@/domains/tasks/StaffTasksScreen';
