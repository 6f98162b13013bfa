import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';

import { IconTile } from '@/components/base/IconTile';
import { Column, Row } from '@/components/base/Stack';
import { SwitchRow } from '@/components/controls/SwitchRow';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { useToast } from '@/components/overlays/Toast';
import type { Reauthentication, TwoStepStatus } from '@/core/api/generated/endpoints';
import { sendMutation } from '@/core/api/requests';
import { useAppDispatch } from '@/core/store/hooks';
import { SignOutEveryoneRow } from '@/domains/auth/SignOutEveryoneRow';

import { ReauthenticationSheet } from './ReauthenticationSheet';

const requireWording = {
  title: 'Require it for everyone?',
  message: 'From now on, anyone without it must set it up before using Rostra. Their drafts and unsent work are kept.',
  submitLabel: 'Require it',
};

const makeOptionalWording = {
  title: 'Make it optional?',
  message: 'Everyone keeps it on until they turn it off themselves.',
  submitLabel: 'Make it optional',
};

/** Management's controls over the whole institution's sign-in: requiring two steps, and ending all sessions. */
export function PolicySection({ status }: { status: TwoStepStatus }) {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [requested, setRequested] = useState<{ isRequired: boolean }>();

  async function savePolicy(isRequired: boolean, reauthentication: Reauthentication) {
    await dispatch(sendMutation('setTwoStepPolicy', { twoStepPolicy: { ...reauthentication, isRequired } }));
    setRequested(undefined);
    showToast({ message: `Two-step sign-in is now ${isRequired ? 'required' : 'optional'}` });
  }

  return (
    <>
      <SectionHeader title="Your college" />
      <ListGroup>
        {status.isEnabled ? (
          <Row style={{ paddingHorizontal: 14, paddingVertical: 9 }}>
            <IconTile icon={Users} />
            <Column grow>
              <SwitchRow
                label="Require for everyone"
                detail={status.isRequired ? 'Nobody can skip it' : 'Each member chooses'}
                value={status.isRequired}
                onChange={(isRequired) => setRequested({ isRequired })}
              />
            </Column>
          </Row>
        ) : (
          <ListRow
            title="Require for everyone"
            subtitle="Turn it on for yourself first"
            leading={<IconTile icon={Users} tone="neutral" />}
          />
        )}
        <SignOutEveryoneRow />
      </ListGroup>
      {requested && (
        <ReauthenticationSheet
          needsCode
          {...(requested.isRequired ? requireWording : makeOptionalWording)}
          onConfirm={(reauthentication) => savePolicy(requested.isRequired, reauthentication)}
          onClose={() => setRequested(undefined)}
        />
      )}
    </>
  );
}
