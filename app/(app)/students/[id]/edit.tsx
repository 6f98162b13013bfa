export { EditStudentScreen as default } from '@/domains/students/EditStudentScreen';
