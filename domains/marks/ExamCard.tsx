import Pencil from 'lucide-react-native/icons/pencil';
import { View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Badge } from '@/components/base/Badge';
import { Card } from '@/components/base/Card';
import { Column, Row } from '@/components/base/Stack';
import { HorizontalBarRow } from '@/components/charts/HorizontalBars';
import { IconButton } from '@/components/controls/IconButton';
import type { ExamTotal, MarkRecord } from '@/core/api/generated/endpoints';
import { formatPercentage } from '@/core/format/text';
import { useFormat } from '@/core/format/useFormat';
import { spacing } from '@/tokens/layout';

import { LOW_PERCENTAGE, selectMarkColor } from './markRules';

type Props = { exam: ExamTotal; marks: MarkRecord[]; onEditMark?: (mark: MarkRecord) => void };

export function ExamCard({ exam, marks, onEditMark }: Props) {
  const { formatNumber } = useFormat();
  const formatScore = (score: ExamTotal | MarkRecord) =>
    `${formatNumber(score.marks)} / ${formatNumber(score.maxMarks)}`;
  return (
    <Card style={{ gap: spacing.xs }}>
      <Row spread>
        <Column gap="none" grow>
          <AppText role="heading" variant="bodyStrong">
            {exam.exam}
          </AppText>
          <AppText variant="caption" color="muted">{`Total ${formatScore(exam)}`}</AppText>
        </Column>
        <Badge
          tone={exam.percentage < LOW_PERCENTAGE ? 'danger' : 'primary'}
          label={formatPercentage(exam.percentage)}
        />
      </Row>
      <Column gap="none">
        {marks.map((mark) => (
          <Row key={mark.id} gap="xs">
            <Column grow>
              <HorizontalBarRow
                maximum={100}
                bar={{
                  label: mark.subject,
                  value: mark.percentage,
                  valueText: formatScore(mark),
                  color: selectMarkColor(mark.percentage),
                }}
              />
            </Column>
            {onEditMark && (
              <View style={{ marginRight: -spacing.sm }}>
                <IconButton
                  plain
                  icon={Pencil}
                  label={`Edit ${mark.subject} mark, ${exam.exam}`}
                  onPress={() => onEditMark(mark)}
                />
              </View>
            )}
          </Row>
        ))}
      </Column>
    </Card>
  );
}
