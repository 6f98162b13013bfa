import { useLocalSearchParams } from 'expo-router';

import { EnquiryScreen } from '@/domains/enquiries/EnquiryScreen';

export default function EnquiryRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EnquiryScreen enquiryId={id} />;
}
