import { useLocalSearchParams } from 'expo-router';

import { EnquiryListScreen } from '@/domains/enquiries/EnquiryListScreen';
import { parseEnquiryFilter } from '@/domains/enquiries/enquiryRules';

export default function EnquiriesRoute() {
  const { filter } = useLocalSearchParams<{ filter?: string }>();
  return <EnquiryListScreen filter={parseEnquiryFilter(filter)} />;
}
