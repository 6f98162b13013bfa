import { useFlashListContext } from '@shopify/flash-list';
import type { Ref } from 'react';
import { View, type ViewProps } from 'react-native';

type Props = ViewProps & { ref?: Ref<View>; index: number };

/** FlashList's cell container. FlashList throws on a layout event for an index that its data no longer has. */
export function ListCell({ ref, index, style, onLayout, children }: Props) {
  const list = useFlashListContext();
  return (
    <View ref={ref} style={style} onLayout={(event) => list?.getRef()?.getLayout(index) && onLayout?.(event)}>
      {children}
    </View>
  );
}
