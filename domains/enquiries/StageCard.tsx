import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import { Column, Row } from '@/components/base/Stack';
import { useHasLargeText } from '@/components/layout/useHasLargeText';
import { ProgressBar } from '@/components/meters/ProgressBar';
import type { EnquiryStatus } from '@/core/api/generated/endpoints';

import { enquiryStatusLabels } from './wording';

const stages = ['new', 'contacted', 'interested', 'converted'] as const;

/** How far an enquiry has come. A lost one has no stage. */
export function StageCard({ status }: { status: Exclude<EnquiryStatus, 'lost'> }) {
  const hasLargeText = useHasLargeText();
  const currentIndex = stages.indexOf(status);
  const summary = `Stage ${currentIndex + 1} of ${stages.length}: ${enquiryStatusLabels[status]}`;
  return (
    <View accessible aria-label={summary}>
      <Card>
        <Row gap="sm" align="flex-start">
          {stages.map((stage, index) => (
            <Column key={stage} gap="sm" style={styles.stage}>
              <ProgressBar
                percentage={index <= currentIndex ? 100 : 0}
                color={status === 'converted' ? 'successFill' : 'primaryFill'}
              />
              {!hasLargeText && (
                <AppText
                  variant="small"
                  color={index === currentIndex ? 'text' : 'muted'}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  style={styles.label}
                >
                  {enquiryStatusLabels[stage]}
                </AppText>
              )}
            </Column>
          ))}
        </Row>
        {hasLargeText && <AppText variant="caption">{summary}</AppText>}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, flexShrink: 1 },
  // Keeps the bars near equal while the longer labels take the width that they need.
  label: { minWidth: 48 },
});
