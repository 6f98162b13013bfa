import { View, type ViewProps } from 'react-native';

import { spacing } from '@/tokens/layout';

type Props = ViewProps & {
  gap?: keyof typeof spacing | 'none';
  /** Takes the free space of its parent. */
  grow?: boolean;
};

function getGap(gap: NonNullable<Props['gap']>) {
  return gap === 'none' ? 0 : spacing[gap];
}

export function Column({ gap = 'gap', grow, style, ...viewProps }: Props) {
  return <View style={[{ gap: getGap(gap) }, grow && { flex: 1 }, style]} {...viewProps} />;
}

type RowProps = Props & { align?: 'center' | 'flex-start' | 'stretch'; spread?: boolean; wrap?: boolean };

export function Row({ align = 'center', spread, wrap, style, ...columnProps }: RowProps) {
  return (
    <Column
      style={[
        { flexDirection: 'row', alignItems: align },
        spread && { justifyContent: 'space-between' },
        wrap && { flexWrap: 'wrap' },
        style,
      ]}
      {...columnProps}
    />
  );
}
