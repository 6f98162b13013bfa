import { router } from 'expo-router';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { IconTile } from '@/components/base/IconTile';
import { Row } from '@/components/base/Stack';
import { Touchable } from '@/components/base/Touchable';
import { useIsNarrow } from '@/components/layout/useIsNarrow';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import type { Role } from '@/core/api/generated/endpoints';
import { useMe } from '@/core/session/MeContext';
import type { Destination } from '@/domains/shell/destinations';
import { modules } from '@/domains/shell/modules';
import { spacing } from '@/tokens/layout';

/** The screen width, at the default text size, below which the labels of one row would overlap. */
const MIN_ROW_WIDTH = 320;

const shortcutsByRole: Record<Role, Destination[]> = {
  management: [modules.reports, modules.liveBoard, modules.staff, modules.leave, modules.more],
  admin: [modules.reports, modules.liveBoard, modules.dayBook, modules.leave, modules.more],
  faculty: [
    modules.timetable,
    { ...modules.attendanceReport, label: 'Reports' },
    modules.staff,
    modules.leave,
    modules.more,
  ],
  hr: [
    modules.teamWorksheets,
    { ...modules.staffReport, label: 'Report' },
    { ...modules.sections, tone: 'warning' },
    modules.holidays,
    modules.more,
  ],
};

export function Shortcuts() {
  const shortcuts = shortcutsByRole[useMe().staff.role];
  const isNarrow = useIsNarrow();
  const { width, fontScale } = useWindowDimensions();
  if (width / fontScale < MIN_ROW_WIDTH)
    return (
      <ListGroup>
        {shortcuts.map(({ label, icon, tone, route }) => (
          <ListRow
            key={route}
            title={label}
            leading={<IconTile icon={icon} tone={tone} />}
            onPress={() => router.push(route)}
          />
        ))}
      </ListGroup>
    );
  return (
    <Row gap="none" align="flex-start" style={styles.row}>
      {shortcuts.map(({ label, icon, tone, route }) => (
        <Touchable key={route} onPress={() => router.push(route)} style={styles.shortcut}>
          <IconTile icon={icon} tone={tone} size={isNarrow ? 44 : 52} />
          <View style={styles.label}>
            <AppText
              variant={isNarrow ? 'small' : 'badge'}
              numberOfLines={1}
              align="center"
              style={isNarrow && styles.narrowText}
            >
              {label}
            </AppText>
          </View>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginVertical: spacing.xs, marginHorizontal: -10 },
  shortcut: { flex: 1, alignItems: 'center', gap: 6 },
  // The columns are equal, so a long label extends into its neighbours' margins.
  label: { alignSelf: 'stretch', marginHorizontal: -spacing.sm },
  narrowText: { fontSize: 10 },
});
