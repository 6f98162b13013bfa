export { AdmissionScreen as default } from '@/domains/students/AdmissionScreen';
