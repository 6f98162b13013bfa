export { MarkEntryScreen as default } from '@/domains/marks/MarkEntryScreen';
