import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import { Column, Row } from '@/components/base/Stack';
import { Touchable } from '@/components/base/Touchable';
import { NoChartData } from '@/components/charts/NoChartData';
import type { EnrolmentGroup } from '@/core/api/generated/endpoints';
import { formatShortDate } from '@/core/format/dates';
import { pluralize } from '@/core/format/text';
import { useFormat } from '@/core/format/useFormat';
import { useToday } from '@/core/session/clock';
import { radii, sizes, spacing } from '@/tokens/layout';
import { createStyles } from '@/tokens/theme';

import { Headline } from './Headline';
import { openReport, type ReportFilter } from './useReportFilter';

type Props = { groups: EnrolmentGroup[]; filter: ReportFilter };

function countStudents(groups: EnrolmentGroup[]) {
  return groups.reduce((total, group) => total + group.count, 0);
}

function openEnrolment({ to, departmentId }: ReportFilter, year?: number) {
  openReport('rows/enrolment', { from: to, to, departmentId, year });
}

/** `groups` are the years of one department. */
function DepartmentEnrolment({ groups, filter }: Props) {
  const styles = useStyles();
  const { formatNumber } = useFormat();
  return (
    <Column gap="none">
      <Touchable onPress={() => openEnrolment(filter)} style={styles.department}>
        <AppText numberOfLines={2}>{groups[0]?.departmentName}</AppText>
        <AppText variant="bodyStrong" style={{ flexShrink: 0 }}>
          {formatNumber(countStudents(groups))}
        </AppText>
      </Touchable>
      <Row gap="sm" align="stretch" wrap>
        {groups.map(({ departmentName, year, count }) => (
          <Touchable
            key={year}
            aria-label={`${departmentName}, year ${year}, ${pluralize(count, 'student')}`}
            onPress={() => openEnrolment(filter, year)}
            style={styles.year}
          >
            <AppText variant="heading" color="primary">
              {formatNumber(count)}
            </AppText>
            <AppText variant="badge" color="primary">
              Year {year}
            </AppText>
          </Touchable>
        ))}
      </Row>
    </Column>
  );
}

export function EnrolmentCard({ groups, filter }: Props) {
  const { formatNumber } = useFormat();
  const today = useToday();
  const departmentIds = [...new Set(groups.map((group) => group.departmentId))];
  return (
    <Card style={{ gap: spacing.xs }}>
      <Headline
        label={`Enrolled on ${formatShortDate(filter.to, today)}`}
        value={formatNumber(countStudents(groups))}
        onPress={() => openEnrolment(filter)}
      />
      {groups.length === 0 && <NoChartData />}
      {departmentIds.map((departmentId) => (
        <DepartmentEnrolment
          key={departmentId}
          groups={groups.filter((group) => group.departmentId === departmentId)}
          filter={{ ...filter, departmentId }}
        />
      ))}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  department: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.gap,
  },
  year: {
    flexGrow: 1,
    flexBasis: 64,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.primaryTint,
  },
}));
