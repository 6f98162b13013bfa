import { type ReactNode, useState } from 'react';

import { Button } from '../controls/Button';
import { Notice } from '../feedback/Notice';
import { Sheet } from '../overlays/Sheet';
import type { FormStatus } from '@/core/forms/useAppForm';

import { DraftNotice } from './DraftNotice';
import { UnsavedChangesSheet } from './UnsavedChangesSheet';

type Props = {
  form: FormStatus;
  title: string;
  submitLabel: string;
  isDestructive?: boolean;
  onClose: () => void;
  children: ReactNode;
};

/** A form of a few fields in a sheet. The form's `onSubmit` closes it. */
export function FormSheet({ form, title, submitLabel, isDestructive, onClose, children }: Props) {
  const [isLeaving, setIsLeaving] = useState(false);

  function requestClose() {
    if (!form.hasChanges) onClose();
    else if (!form.isSubmitting) setIsLeaving(true);
  }

  return (
    <Sheet
      title={title}
      onClose={requestClose}
      footer={
        <>
          {form.submitError && <Notice tone="danger" message={form.submitError} />}
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={submitLabel}
            isBusy={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      }
    >
      <DraftNotice form={form} />
      {children}
      {isLeaving && <UnsavedChangesSheet form={form} onLeave={onClose} onClose={() => setIsLeaving(false)} />}
    </Sheet>
  );
}
