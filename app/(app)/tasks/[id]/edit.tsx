export { EditTaskScreen as default } from '@/domains/tasks/TaskFormScreens';
