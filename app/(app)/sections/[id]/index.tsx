export { SectionScreen as default } from '@/domains/sections/SectionScreen';
