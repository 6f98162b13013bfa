import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Eye from 'lucide-react-native/icons/eye';
import { type ComponentProps } from 'react';
import { View } from 'react-native';

import { type OpenClass, selectDraft } from '../drafts';
import { describeRefusal } from '../refusals';
import { selectSubmitItem } from '../submits';
import { Notice } from '@/components/feedback/Notice';
import { type ApiError, describeOutage } from '@/core/api/errors';
import { useResource } from '@/core/api/useResource';
import { joinDetails } from '@/core/format/text';
import { useFormat } from '@/core/format/useFormat';
import { useToday } from '@/core/session/clock';
import { useAppSelector } from '@/core/store/hooks';
import { spacing } from '@/tokens/layout';

import { describeLocation } from './location';

type NoticeProps = ComponentProps<typeof Notice>;

type Props = { openClass: OpenClass; loadError: ApiError | undefined; onShowHistory: () => void };

/** Says where the class stands: saved, queued, refused, changed by a colleague, or not the member's to mark. */
function useStateNotice({ openClass, onShowHistory }: Props): NoticeProps | undefined {
  const { slot, slotKey, saved, canMark } = openClass;
  const { formatInstant } = useFormat();
  const today = useToday();
  const item = useAppSelector((state) => selectSubmitItem(state, slotKey));
  const isDraftOutdated = useAppSelector((state) => {
    const draft = selectDraft(state, slotKey);
    return !!saved && draft?.revision === 0 && draft.base?.version !== saved.version;
  });

  if (item?.refusal) return { tone: 'danger', message: `Not saved. ${describeRefusal(item, saved)}` };
  if (item) return { tone: 'warning', icon: CloudUpload, message: 'Pending sync. Stored on this phone.' };
  if (saved && isDraftOutdated) {
    const name = saved.editedByName ?? saved.markedByName;
    return {
      tone: 'warning',
      message: `${name} saved this class meanwhile. Your marks are kept, and you can compare when you submit.`,
    };
  }
  if (saved) {
    const message = joinDetails(
      `Marked by ${saved.markedByName}`,
      formatInstant(saved.submittedAt),
      describeLocation(saved),
    );
    return { tone: 'success', message, action: { label: 'History', onPress: onShowHistory } };
  }
  if (slot.date > today) return { message: 'This class can’t be marked before its date.' };
  return canMark ? undefined : { icon: Eye, message: 'Not marked yet. It appears here as soon as it is.' };
}

export function RosterNotices(props: Props) {
  const { openClass, loadError } = props;
  const corrections = useResource('listAttendanceCorrections', { pending: true }, { skip: !openClass.isLocked });
  const hasCorrection = corrections.data?.items.some(({ sessionId }) => sessionId === openClass.saved?.id);
  const notices: (NoticeProps | false | undefined)[] = [
    loadError && {
      icon: CloudOff,
      message: `${describeOutage(loadError)}. Your marks are sent later.`,
    },
    useStateNotice(props),
    hasCorrection && { tone: 'primary', message: 'A correction request for this class is waiting for an Admin.' },
  ];
  return notices.map(
    (notice) =>
      notice && (
        <View key={notice.message} style={{ paddingBottom: spacing.gap }}>
          <Notice {...notice} />
        </View>
      ),
  );
}
