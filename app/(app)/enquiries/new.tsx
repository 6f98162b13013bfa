export { NewEnquiryScreen as default } from '@/domains/enquiries/NewEnquiryScreen';
