import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';

import { Row } from '../base/Stack';
import { useToast } from '../overlays/Toast';
import { useServices } from '@/core/device/ServicesContext';

import { Button } from './Button';

/** Opens the phone's dialler, messages or mail app. */
export function useContactLinks() {
  const { links } = useServices();
  const showToast = useToast();
  const openUrl = (url: string) =>
    void links.openUrl(url).catch(() => showToast({ message: 'No app on this phone can open that.', tone: 'danger' }));
  const stripPunctuation = (phone: string) => phone.replace(/[^\d+]/g, '');
  return {
    callPhone: (phone: string) => openUrl(`tel:${stripPunctuation(phone)}`),
    textPhone: (phone: string, body?: string) =>
      openUrl(`sms:${stripPunctuation(phone)}${body ? `?body=${encodeURIComponent(body)}` : ''}`),
    writeEmail: (email: string) => openUrl(`mailto:${encodeURIComponent(email).replace('%40', '@')}`),
  };
}

/** Call, Text and Email buttons for the details that exist. */
export function ContactActions({ phone, email }: { phone?: string; email?: string }) {
  const { callPhone, textPhone, writeEmail } = useContactLinks();
  if (!phone && !email) return null;
  return (
    <Row wrap gap="sm" align="stretch">
      {!!phone && <Button compact grow variant="tinted" icon={Phone} label="Call" onPress={() => callPhone(phone)} />}
      {!!phone && (
        <Button compact grow variant="tinted" icon={MessageCircle} label="Text" onPress={() => textPhone(phone)} />
      )}
      {!!email && <Button compact grow variant="tinted" icon={Mail} label="Email" onPress={() => writeEmail(email)} />}
    </Row>
  );
}
