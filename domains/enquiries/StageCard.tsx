import { View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import { Column, Row } from '@/components/base/Stack';
import { ProgressBar } from '@/components/meters/ProgressBar';
import type { EnquiryStatus } from '@/core/api/generated/endpoints';

import { enquiryStatusLabels } from './labels';

const stages = ['new', 'contacted', 'interested', 'converted'] as const;
/** Keeps the bars near equal while the longer labels take the width that they need. */
const MIN_STAGE_WIDTH = 48;

/** How far an enquiry has come. A lost one has no stage. */
export function StageCard({ status }: { status: Exclude<EnquiryStatus, 'lost'> }) {
  const currentIndex = stages.indexOf(status);
  return (
    <View accessible aria-label={`Stage ${currentIndex + 1} of ${stages.length}: ${enquiryStatusLabels[status]}`}>
      <Card>
        <Row gap="sm" align="flex-start">
          {stages.map((stage, index) => (
            <Column key={stage} gap="sm" style={{ flexGrow: 1, flexShrink: 1 }}>
              <ProgressBar
                percentage={index <= currentIndex ? 100 : 0}
                color={status === 'converted' ? 'successFill' : 'primaryFill'}
              />
              <AppText
                variant="small"
                color={index === currentIndex ? 'text' : 'muted'}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.3}
                style={{ minWidth: MIN_STAGE_WIDTH }}
              >
                {enquiryStatusLabels[stage]}
              </AppText>
            </Column>
          ))}
        </Row>
      </Card>
    </View>
  );
}
