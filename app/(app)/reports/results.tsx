export { ResultsScreen as default } from '@/domains/marks/ResultsScreen';
