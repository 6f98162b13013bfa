import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../base/Card';
import { radii } from '@/tokens/layout';
import { createStyles } from '@/tokens/theme';

/** A card of rows with dividers, for a short list. */
export function ListGroup({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((child, index) => (
        <View key={isValidElement(child) ? child.key : index} style={index > 0 && styles.divider}>
          {child}
        </View>
      ))}
    </Card>
  );
}

/** One row's slice of a ListGroup, for a virtualized list. */
export function ListGroupItem({
  isFirst,
  isLast,
  children,
}: {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}) {
  const styles = useStyles();
  return <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>{children}</View>;
}

const useStyles = createStyles((colors) => ({
  group: { padding: 0, gap: 0 },
  divider: { borderTopWidth: 1, borderColor: colors.border },
  // The padding stands in for the first row's top border. If heights differ by 1, a recycled row can cover a divider.
  item: { backgroundColor: colors.card, borderColor: colors.border, borderWidth: 1, borderTopWidth: 0, paddingTop: 1 },
  first: { paddingTop: 0, borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
}));
