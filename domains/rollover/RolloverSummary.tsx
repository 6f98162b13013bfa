import { AppText } from '@/components/base/AppText';
import { Badge } from '@/components/base/Badge';
import { Row } from '@/components/base/Stack';
import { Notice } from '@/components/feedback/Notice';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { DetailRow } from '@/components/lists/DetailRow';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { CountTile } from '@/components/meters/CountTile';
import type { NewRollover, RolloverResult } from '@/core/api/generated/endpoints';
import { formatDate } from '@/core/format/dates';
import { pluralize } from '@/core/format/text';
import { useFormat } from '@/core/format/useFormat';

export function RolloverCounts({ result }: { result: RolloverResult }) {
  const { formatNumber } = useFormat();
  return (
    <Row wrap gap="sm" align="stretch">
      <CountTile tone="primary" label="Promoted" value={formatNumber(result.promotedCount)} />
      <CountTile tone="success" label="Graduated" value={formatNumber(result.graduatedCount)} />
      <CountTile
        tone={result.heldBackCount > 0 ? 'warning' : 'neutral'}
        label="Held back"
        value={formatNumber(result.heldBackCount)}
      />
    </Row>
  );
}

export type RolloverPreview = { request: NewRollover; result: RolloverResult };

export function ReviewStep({ preview: { request, result } }: { preview: RolloverPreview }) {
  const { formatMoney } = useFormat();
  const feesBySection = new Map(request.sections.map(({ sectionId, fee }) => [sectionId, fee]));
  return (
    <>
      <RolloverCounts result={result} />
      {result.unchangedCount > 0 && (
        <Notice
          message={`Not moved: ${pluralize(result.unchangedCount, 'student')} whose section stays, or who joined it for the new year.`}
        />
      )}
      <ListGroup>
        <DetailRow label="New year" value={request.academicYear} />
        <DetailRow label="First day" value={formatDate(request.startDate)} />
        <DetailRow label="Last day" value={formatDate(request.endDate)} />
      </ListGroup>
      {result.sections.length > 0 && (
        <>
          <SectionHeader title={`Sections in ${request.academicYear}`} />
          <ListGroup>
            {result.sections.map(({ id, label, studentCount }) => {
              const fee = feesBySection.get(id);
              return (
                <ListRow
                  key={id}
                  title={label}
                  subtitle={studentCount > 0 ? pluralize(studentCount, 'student') : 'Empty until you admit students'}
                  trailing={
                    fee === undefined ? (
                      <Badge label="No fee" />
                    ) : (
                      <AppText variant="bodyStrong">{formatMoney(fee)}</AppText>
                    )
                  }
                />
              );
            })}
          </ListGroup>
        </>
      )}
    </>
  );
}
