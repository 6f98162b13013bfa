import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Flag from 'lucide-react-native/icons/flag';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import UserX from 'lucide-react-native/icons/user-x';

import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import { IconTile } from '@/components/base/IconTile';
import { Column, Row } from '@/components/base/Stack';
import type { Enquiry, FollowUp } from '@/core/api/generated/endpoints';
import { formatRelativeDate } from '@/core/format/dates';
import { joinDetails } from '@/core/format/text';
import { useToday } from '@/core/session/clock';
import type { Tone } from '@/tokens/colors';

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
          text={nextFollowUpTextsByTone[dueTone]}
          isStrong
        />
      )}
      {!!convertedOn && (
        <TimelineEntry
          icon={GraduationCap}
          tone="success"
          caption={formatCaption(convertedOn)}
          text={`Admitted as ${enquiry.admissionNo}`}
          isStrong
        />
      )}
      {!!lostOn && (
        <TimelineEntry icon={UserX} tone="danger" caption={formatCaption(lostOn)} text="Marked lost" isStrong />
      )}
      {followUps.map((followUp) => (
        <TimelineEntry
          key={followUp.id}
          icon={PhoneCall}
          tone="primary"
          caption={formatCaption(followUp.date, followUp.staffName)}
          text={followUp.outcome}
        />
      ))}
      <TimelineEntry
        icon={Flag}
        tone="neutral"
        caption={formatCaption(enquiry.createdOn, enquiry.createdByName)}
        text="Enquiry recorded"
      />
    </Card>
  );
}

type EntryProps = { icon: LucideIcon; tone: Tone; caption: string; text: string; isStrong?: boolean };

function TimelineEntry({ icon, tone, caption, text, isStrong }: EntryProps) {
  return (
    <Row accessible align="flex-start">
      <IconTile icon={icon} tone={tone} />
      <Column gap="none" grow>
        <AppText variant="caption" color="muted">
          {caption}
        </AppText>
        <AppText variant={isStrong ? 'bodyStrong' : 'body'}>{text}</AppText>
      </Column>
    </Row>
  );
}
