import type { BottomTabBarProps } from 'expo-router/js-tabs';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Icon } from '@/components/base/Icon';
import { Touchable } from '@/components/base/Touchable';
import { useIsNarrow } from '@/components/layout/useIsNarrow';
import { radii, spacing } from '@/tokens/layout';
import { createStyles } from '@/tokens/theme';

import { CreateSheet } from './CreateSheet';
import { type TabName, tabs } from './tabs';

const CREATE_BUTTON_SIZE = 62;

export function TabBar({ state, navigation, insets, tabNames }: BottomTabBarProps & { tabNames: TabName[] }) {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const [isCreating, setIsCreating] = useState(false);
  const activeName = state.routes[state.index]?.name;

  function renderTab(name: TabName) {
    const isActive = name === activeName;
    const color = isActive ? 'primary' : 'muted';
    return (
      <Touchable
        key={name}
        role="tab"
        aria-selected={isActive}
        onPress={() => navigation.navigate(name)}
        style={styles.tab}
      >
        <View style={[styles.indicator, isActive && styles.activeIndicator]}>
          <Icon icon={tabs[name].icon} color={color} size={21} />
        </View>
        <AppText
          variant="small"
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.2}
          style={isNarrow && styles.narrowLabel}
        >
          {tabs[name].label}
        </AppText>
      </Touchable>
    );
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}>
      {tabNames.slice(0, 2).map(renderTab)}
      <Touchable aria-label="Create" onPress={() => setIsCreating(true)} style={styles.createButton}>
        <Icon icon={Plus} color="onPrimary" size={26} />
      </Touchable>
      {tabNames.slice(2).map(renderTab)}
      {isCreating && <CreateSheet onClose={() => setIsCreating(false)} />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: 2,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm },
  narrowLabel: { fontSize: 10 },
  indicator: {
    width: 56,
    height: 30,
    borderRadius: 15,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  activeIndicator: { backgroundColor: colors.primaryTint },
  createButton: {
    width: CREATE_BUTTON_SIZE,
    height: CREATE_BUTTON_SIZE,
    marginTop: -14,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: colors.background,
    backgroundColor: colors.primaryFill,
    boxShadow: `0 8px 18px ${colors.primaryShadow}`,
  },
}));
