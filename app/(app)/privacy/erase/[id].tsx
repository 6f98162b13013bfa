import { useLocalSearchParams } from 'expo-router';

import { EraseStudentScreen } from '@/domains/privacy/EraseStudentScreen';

export default function EraseStudentRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EraseStudentScreen id={id} />;
}
