import { RefreshControl } from 'react-native';

import { useColors } from '@/tokens/theme';

export type Refreshable = { isRefreshing: boolean; refresh: () => void };

export function useRefreshControl(source: Refreshable | undefined) {
  const colors = useColors();
  if (!source) return undefined;
  return (
    <RefreshControl
      refreshing={source.isRefreshing}
      onRefresh={source.refresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
    />
  );
}
