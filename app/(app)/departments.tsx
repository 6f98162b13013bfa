export { DepartmentsScreen as default } from '@/domains/sections/DepartmentsScreen';
