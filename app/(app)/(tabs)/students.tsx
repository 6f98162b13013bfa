export { StudentListScreen as default } from '@/domains/students/StudentListScreen';
