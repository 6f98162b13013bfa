export { StudentScreen as default } from '@/domains/students/StudentScreen';
