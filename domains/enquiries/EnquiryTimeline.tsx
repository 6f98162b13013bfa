import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Flag from 'lucide-react-native/icons/flag';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import UserX from 'lucide-react-native/icons/user-x';

import { Card } from '@/components/base/Card';
import { TimelineEntry } from '@/components/lists/TimelineEntry';
import type { Enquiry, FollowUp } from '@/core/api/generated/endpoints';
import { formatRelativeDate } from '@/core/format/dates';
import { joinDetails } from '@/core/format/text';
import { useToday } from '@/core/session/clock';

import { describeNextFollowUp } from './enquiryRules';

const nextFollowUpTextsByTone = {
  danger: 'Next follow-up is overdue',
  warning: 'Next follow-up is due',
  neutral: 'Next follow-up',
};

/** What is due and what has happened, latest first. */
export function EnquiryTimeline({ enquiry, followUps }: { enquiry: Enquiry; followUps: FollowUp[] }) {
  const today = useToday();
  const { nextFollowUp, convertedOn, lostOn } = enquiry;
  const formatCaption = (date: string, staffName?: string) => joinDetails(formatRelativeDate(date, today), staffName);
  const dueTone = nextFollowUp && describeNextFollowUp(nextFollowUp, today).tone;
  return (
    <Card>
      {!!nextFollowUp && !!dueTone && (
        <TimelineEntry
          icon={AlarmClock}
          tone={dueTone}
          caption={formatCaption(nextFollowUp)}
          title={nextFollowUpTextsByTone[dueTone]}
        />
      )}
      {!!convertedOn && (
        <TimelineEntry
          icon={GraduationCap}
          tone="success"
          caption={formatCaption(convertedOn)}
          title={`Admitted as ${enquiry.admissionNo}`}
        />
      )}
      {!!lostOn && <TimelineEntry icon={UserX} tone="danger" caption={formatCaption(lostOn)} title="Marked lost" />}
      {followUps.map((followUp) => (
        <TimelineEntry
          key={followUp.id}
          icon={PhoneCall}
          tone="primary"
          caption={formatCaption(followUp.date, followUp.staffName)}
          note={followUp.outcome}
        />
      ))}
      <TimelineEntry
        icon={Flag}
        tone="neutral"
        caption={formatCaption(enquiry.createdOn, enquiry.createdByName)}
        note="Enquiry recorded"
      />
    </Card>
  );
}
