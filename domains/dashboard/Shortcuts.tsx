import { router } from 'expo-router';

import { AppText } from '@/components/base/AppText';
import { IconTile } from '@/components/base/IconTile';
import { Row } from '@/components/base/Stack';
import { Touchable } from '@/components/base/Touchable';
import { useIsNarrow } from '@/components/layout/useIsNarrow';
import type { Role } from '@/core/api/generated/endpoints';
import { useMe } from '@/core/session/MeContext';
import type { Destination } from '@/domains/shell/destinations';
import { modules } from '@/domains/shell/modules';
import { spacing } from '@/tokens/layout';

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
    modules.sections,
    modules.holidays,
    modules.more,
  ],
};

export function Shortcuts() {
  const shortcuts = shortcutsByRole[useMe().staff.role];
  const isNarrow = useIsNarrow();
  return (
    <Row gap="none" spread align="flex-start" style={{ marginVertical: spacing.xs, marginHorizontal: -spacing.xs }}>
      {shortcuts.map(({ label, icon, tone, route }) => (
        <Touchable
          key={route}
          onPress={() => router.push(route)}
          style={{ flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 6 }}
        >
          <IconTile icon={icon} tone={tone} size={isNarrow ? 44 : 52} />
          <AppText
            variant={isNarrow ? 'small' : 'badge'}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.2}
          >
            {label}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}
