import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/base/Card';
import { Column, Row } from '@/components/base/Stack';
import { BarChart } from '@/components/charts/BarChart';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { listOptions } from '@/components/controls/options';
import type { DateRange } from '@/core/format/dates';

import { ChangeBadge } from './ChangeBadge';
import { Headline } from './Headline';
import type { Change } from './comparison';
import { createDayPoints, createMonthPoints, type DatedValue } from './timeSeries';

const unitOptions = listOptions({ day: 'Day', month: 'Month' });
/** A longer range opens by month. */
const MAX_DEFAULT_DAY_COUNT = 62;

type Props = {
  label: string;
  total: number;
  change: Change | undefined;
  range: DateRange;
  days: DatedValue[];
  months: DatedValue[];
  formatValue: (value: number) => string;
  formatTick?: (value: number) => string;
  onOpenRows: (range: DateRange) => void;
};

/** A total above its bars by day or by month. */
export function TimeSeriesCard({ label, total, change, range, days, months, onOpenRows, ...formatters }: Props) {
  const [chosenUnit, setChosenUnit] = useState<'day' | 'month'>();
  const unit = chosenUnit ?? (days.length > MAX_DEFAULT_DAY_COUNT ? 'month' : 'day');
  return (
    <Card>
      <Row spread wrap align="flex-start">
        <Column gap="xs" style={styles.total}>
          <Headline label={label} value={formatters.formatValue(total)} onPress={() => onOpenRows(range)} />
          <ChangeBadge change={change} />
        </Column>
        <View style={styles.units}>
          <SegmentedControl options={unitOptions} value={unit} onChange={setChosenUnit} />
        </View>
      </Row>
      <BarChart
        {...formatters}
        title={`${label} by ${unit}`}
        points={unit === 'day' ? createDayPoints(days) : createMonthPoints(months, range.to)}
        onOpenPoint={(point) => onOpenRows(point.range)}
      />
    </Card>
  );
}

// The total takes nearly all spare width, so the units grow only when they wrap onto a line of their own.
const styles = StyleSheet.create({
  total: { flexGrow: 100, flexShrink: 1 },
  units: { flexGrow: 1, minWidth: 116 },
});
