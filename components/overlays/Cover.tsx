import { createContext, type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/tokens/theme';

/** What is drawn over the app while its content must not be seen, or null. */
export const CoverContext = createContext<ReactNode>(null);

/** Draws the current cover over `children`, which stay mounted. Each sheet is a separate window and needs its own. */
export function Coverable({ children }: { children: ReactNode }) {
  const cover = use(CoverContext);
  const { background } = useColors();
  return (
    <>
      <View aria-hidden={cover !== null} collapsable={false} style={{ flex: 1 }}>
        {children}
      </View>
      {cover !== null && <View style={[StyleSheet.absoluteFill, { backgroundColor: background }]}>{cover}</View>}
    </>
  );
}
