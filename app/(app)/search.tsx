export { SearchScreen as default } from '@/domains/search/SearchScreen';
