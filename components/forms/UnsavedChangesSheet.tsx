import { AppText } from '../base/AppText';
import { Button } from '../controls/Button';
import { Sheet } from '../overlays/Sheet';
import type { FormStatus } from '@/core/forms/useAppForm';

type Props = { form: FormStatus; onLeave: () => void; onStay: () => void };

export function UnsavedChangesSheet({ form, onLeave, onStay }: Props) {
  function discardAndLeave() {
    form.discardChanges();
    onLeave();
  }

  return (
    <Sheet
      title="Leave without saving?"
      onClose={onStay}
      footer={
        <>
          <Button label="Keep editing" onPress={onStay} />
          {form.keepsDraft && <Button variant="tinted" label="Keep as draft" onPress={onLeave} />}
          <Button variant="danger" label="Discard" onPress={discardAndLeave} />
        </>
      }
    >
      <AppText color="muted">What you entered hasn’t been saved.</AppText>
    </Sheet>
  );
}
