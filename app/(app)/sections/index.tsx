export { SectionsScreen as default } from '@/domains/sections/SectionsScreen';
