import Phone from 'lucide-react-native/icons/phone';

import { useContactLinks } from '@/components/controls/ContactActions';
import { IconButton } from '@/components/controls/IconButton';

export function CallButton({ student }: { student: { name: string; contactPhone: string } }) {
  const { callPhone } = useContactLinks();
  const { name, contactPhone } = student;
  return (
    <IconButton
      icon={Phone}
      label={contactPhone ? `Call about ${name}` : `No phone number for ${name}`}
      disabled={!contactPhone}
      onPress={() => callPhone(contactPhone)}
    />
  );
}
