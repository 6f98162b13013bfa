export { EditSectionScreen as default } from '@/domains/sections/SectionFormScreens';
