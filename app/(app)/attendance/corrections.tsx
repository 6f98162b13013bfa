export { CorrectionsScreen as default } from '@/domains/attendance/corrections/CorrectionsScreen';
