export { NewSectionScreen as default } from '@/domains/sections/SectionFormScreens';
