export { StaffTimetableScreen as default } from '@/domains/timetable/StaffTimetableScreen';
