export { EditPeriodTimesScreen as default } from '@/domains/timetable/EditPeriodTimesScreen';
