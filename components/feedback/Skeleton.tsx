import type { ReactNode } from 'react';
import { type DimensionValue, View } from 'react-native';

import { Card } from '../base/Card';
import { Column, Row } from '../base/Stack';
import { ListGroup } from '../lists/ListGroup';
import { radii, sizes, spacing } from '@/tokens/layout';
import { useColors } from '@/tokens/theme';

const titleWidths = ['58%', '44%', '68%', '50%'] as const;
const labelWidths = ['24%', '18%', '34%', '28%', '22%'] as const;

type PlaceholderProps = { width: DimensionValue; height: number; radius?: number };

export function Placeholder({ width, height, radius = height / 2 }: PlaceholderProps) {
  return <View style={{ width, height, borderRadius: radius, backgroundColor: useColors().border }} />;
}

/** Makes a skeleton one element for a screen reader. */
export function LoadingRegion({ children }: { children: ReactNode }) {
  return (
    <Column accessible role="progressbar" aria-label="Loading">
      {children}
    </Column>
  );
}

function renderRows(rowCount: number, leadingSize = 40) {
  return Array.from({ length: rowCount }, (_, index) => (
    <Row key={index} style={{ paddingHorizontal: 14, paddingVertical: spacing.gap }}>
      <Placeholder width={leadingSize} height={leadingSize} />
      <Column gap="sm" grow>
        <Placeholder width={titleWidths[index % titleWidths.length] ?? '50%'} height={12} />
        <Placeholder width="34%" height={10} />
      </Column>
    </Row>
  ));
}

function SummaryPlaceholder({ height }: { height?: number }) {
  return (
    <Card style={{ height, paddingVertical: 24 }}>
      <Placeholder width="36%" height={12} />
      <Placeholder width="62%" height={24} />
      <Placeholder width="84%" height={12} />
    </Card>
  );
}

export function ListSkeleton({ rowCount = 6 }: { rowCount?: number }) {
  return (
    <LoadingRegion>
      <ListGroup>{renderRows(rowCount)}</ListGroup>
    </LoadingRegion>
  );
}

/** For a list whose items are separate cards. */
export function CardListSkeleton() {
  return (
    <LoadingRegion>
      {renderRows(4, 56).map((row) => (
        <ListGroup key={row.key}>{row}</ListGroup>
      ))}
    </LoadingRegion>
  );
}

/** A label, a figure and a line of text. `height` matches the loaded card, so that nothing below it moves. */
export function CardSkeleton({ height }: { height?: number }) {
  return (
    <LoadingRegion>
      <SummaryPlaceholder height={height} />
    </LoadingRegion>
  );
}

/** A summary card above a short list: the shape of most detail screens. */
export function PageSkeleton() {
  return (
    <LoadingRegion>
      <SummaryPlaceholder />
      <ListGroup>{renderRows(4)}</ListGroup>
    </LoadingRegion>
  );
}

/** For a screen that starts with a PersonHeader, or with a ring beside a title. */
export function ProfileSkeleton() {
  return (
    <LoadingRegion>
      <Row gap="card">
        <Placeholder width={64} height={64} />
        <Column grow>
          <Placeholder width="62%" height={20} />
          <Placeholder width="44%" height={12} />
        </Column>
      </Row>
      <Placeholder width="100%" height={sizes.touchTarget} radius={radii.input} />
      <SummaryPlaceholder />
      <ListGroup>{renderRows(3)}</ListGroup>
    </LoadingRegion>
  );
}

/** Labelled fields. */
export function FormSkeleton() {
  return (
    <LoadingRegion>
      {labelWidths.map((labelWidth) => (
        <Column key={labelWidth} gap="sm" style={{ marginVertical: spacing.xs }}>
          <Placeholder width={labelWidth} height={10} />
          <Card style={{ height: sizes.input, borderRadius: radii.input, justifyContent: 'center' }}>
            <Placeholder width="46%" height={12} />
          </Card>
        </Column>
      ))}
    </LoadingRegion>
  );
}
