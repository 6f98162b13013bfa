export { PeriodTimesScreen as default } from '@/domains/timetable/PeriodTimesScreen';
