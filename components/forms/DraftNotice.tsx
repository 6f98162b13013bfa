import History from 'lucide-react-native/icons/history';

import { Notice } from '../feedback/Notice';
import type { FormStatus } from '@/core/forms/useAppForm';

/** Says that a form opened with stored input, so that an old amount or date does not pass unnoticed. */
export function DraftNotice({ form }: { form: FormStatus }) {
  if (!form.isDraftRestored) return null;
  return (
    <Notice
      tone="primary"
      icon={History}
      message="Your draft was kept"
      action={{ label: 'Start over', onPress: form.discardChanges }}
    />
  );
}
