import { useState } from 'react';

import { type OpenClass, selectDraft } from '../drafts';
import { selectSubmitItem } from '../submits';
import { AppText } from '@/components/base/AppText';
import { Button } from '@/components/controls/Button';
import { useServices } from '@/core/device/ServicesContext';
import type { LocationPermission } from '@/core/device/services';
import { useMe } from '@/core/session/MeContext';
import { useAppSelector } from '@/core/store/hooks';
import { useDeviceStatus } from '@/domains/profile/useDeviceStatus';

import { CorrectionSheet } from './CorrectionSheet';

const locationHints: Record<LocationPermission, string> = {
  granted: 'Your location is recorded when you submit',
  undetermined: 'Your location is recorded only if you allow it',
  denied: 'Your location is recorded only if you allow it',
  blocked: 'Location is off, so it isn’t recorded',
};

type Props = { openClass: OpenClass; isSubmitting: boolean; onSubmit: () => void };

export function RosterFooter({ openClass, isSubmitting, onSubmit }: Props) {
  const { slotKey, saved, isLocked } = openClass;
  const [isRequesting, setIsRequesting] = useState(false);
  const isAdmin = useMe().staff.role === 'admin';
  const locationPermission = useDeviceStatus(useServices().location.getPermission);
  const item = useAppSelector((state) => selectSubmitItem(state, slotKey));
  const hasDraft = useAppSelector((state) => selectDraft(state, slotKey) !== undefined);
  const hasChanges = hasDraft || !!item?.refusal;

  function getAction() {
    if (isLocked) {
      const hint = hasChanges
        ? 'An Admin reviews changes to a past day'
        : 'Tap the students to change, then ask an Admin';
      return { hint, label: 'Request correction', disabled: !hasChanges, onPress: () => setIsRequesting(true) };
    }
    if (item?.refusal) return { hint: 'Your marks are still on this phone', label: 'Submit again' };
    if (!saved && !item) return { hint: locationHints[locationPermission ?? 'granted'], label: 'Submit attendance' };
    const hint = saved && !isAdmin ? 'You can edit this class until 23:59 today' : 'Tap a student to change their mark';
    return { hint, label: 'Save changes', disabled: !hasChanges };
  }

  const { hint, ...buttonProps } = getAction();
  return (
    <>
      <AppText variant="caption" color="muted" align="center">
        {hint}
      </AppText>
      <Button isBusy={isSubmitting} onPress={onSubmit} {...buttonProps} />
      {isRequesting && saved && (
        <CorrectionSheet openClass={openClass} saved={saved} onClose={() => setIsRequesting(false)} />
      )}
    </>
  );
}
