export { HolidaysScreen as default } from '@/domains/timetable/HolidaysScreen';
