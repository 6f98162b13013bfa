import { useLocalSearchParams } from 'expo-router';

import { EditEnquiryScreen } from '@/domains/enquiries/EditEnquiryScreen';

export default function EditEnquiryRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditEnquiryScreen enquiryId={id} />;
}
