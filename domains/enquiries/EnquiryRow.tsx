import { router } from 'expo-router';

import { AppText } from '@/components/base/AppText';
import { Badge } from '@/components/base/Badge';
import { ListRow } from '@/components/lists/ListRow';
import { RowAvatar } from '@/components/lists/RowAvatar';
import type { Enquiry } from '@/core/api/generated/endpoints';
import { joinDetails } from '@/core/format/text';

import { describeNextFollowUp } from './enquiryRules';
import { enquirySourceLabels, enquiryStatusLabels, enquiryStatusTones } from './wording';

export function EnquiryRow({ enquiry, today }: { enquiry: Enquiry; today: string }) {
  const nextFollowUp = enquiry.nextFollowUp ? describeNextFollowUp(enquiry.nextFollowUp, today) : undefined;
  return (
    <ListRow
      title={enquiry.name}
      subtitle={
        <>
          {joinDetails(enquiry.course, enquirySourceLabels[enquiry.source])}
          {nextFollowUp && (
            <AppText variant="captionStrong" color={nextFollowUp.tone}>{`\n${nextFollowUp.text}`}</AppText>
          )}
        </>
      }
      leading={<RowAvatar name={enquiry.name} />}
      trailing={<Badge label={enquiryStatusLabels[enquiry.status]} tone={enquiryStatusTones[enquiry.status]} />}
      onPress={() => router.push(`/enquiries/${enquiry.id}`)}
    />
  );
}
