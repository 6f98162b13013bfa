export { NewTaskScreen as default } from '@/domains/tasks/TaskFormScreens';
