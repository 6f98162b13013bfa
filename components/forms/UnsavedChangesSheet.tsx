import { AppText } from '../base/AppText';
import { Button } from '../controls/Button';
import { runAfterDismissal, Sheet } from '../overlays/Sheet';
import type { FormStatus } from '@/core/forms/useAppForm';

type Props = { form: FormStatus; onLeave: () => void; onClose: () => void };

export function UnsavedChangesSheet({ form, onLeave, onClose }: Props) {
  // When a sheet and the sheet above it close together, iOS dismisses only the upper one.
  function leaveForm() {
    onClose();
    runAfterDismissal(onLeave);
  }

  function discardAndLeave() {
    form.discardChanges();
    leaveForm();
  }

  return (
    <Sheet
      title="Leave without saving?"
      onClose={onClose}
      footer={
        <>
          <Button label="Keep editing" onPress={onClose} />
          {form.keepsDraft && <Button variant="tinted" label="Keep as draft" onPress={leaveForm} />}
          <Button variant="danger" label="Discard" onPress={discardAndLeave} />
        </>
      }
    >
      <AppText color="muted">What you entered hasn’t been saved.</AppText>
    </Sheet>
  );
}
