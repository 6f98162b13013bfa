import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ListPlus from 'lucide-react-native/icons/list-plus';
import MailPlus from 'lucide-react-native/icons/mail-plus';
import MessageSquarePlus from 'lucide-react-native/icons/message-square-plus';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import UserPlus from 'lucide-react-native/icons/user-plus';

import { AppText } from '@/components/base/AppText';
import { IconTile } from '@/components/base/IconTile';
import { Row } from '@/components/base/Stack';
import { Touchable } from '@/components/base/Touchable';
import { useHasLargeText } from '@/components/layout/useHasLargeText';
import { Sheet } from '@/components/overlays/Sheet';
import { useMe } from '@/core/session/MeContext';
import { radii, spacing } from '@/tokens/layout';
import { createStyles } from '@/tokens/theme';

import { allRoles, type Destination, filterByRole, officeRoles, staffManagerRoles } from './destinations';

const createActions: Destination[] = [
  { label: 'Enquiry', icon: MessageSquarePlus, tone: 'primary', route: '/enquiries/new', roles: officeRoles },
  { label: 'Admission', icon: UserPlus, tone: 'success', route: '/students/new', roles: officeRoles },
  { label: 'Collect fee', icon: ReceiptText, tone: 'warning', route: '/fees/collect', roles: officeRoles },
  {
    label: 'Attendance',
    icon: CheckCheck,
    tone: 'success',
    route: '/attendance/mark',
    roles: ['admin', 'faculty', 'management'],
  },
  { label: 'Task', icon: ListPlus, tone: 'primary', route: '/tasks/new', roles: staffManagerRoles },
  { label: 'Invite staff', icon: MailPlus, tone: 'success', route: '/staff/invite', roles: staffManagerRoles },
  { label: 'Worksheet', icon: NotebookPen, tone: 'primary', route: '/worksheet', roles: allRoles },
  { label: 'Apply for leave', icon: CalendarPlus, tone: 'danger', route: '/leave/apply', roles: allRoles },
];

export function CreateSheet({ onClose }: { onClose: () => void }) {
  const styles = useStyles();
  const actions = filterByRole(createActions, useMe().staff.role);
  const hasLargeText = useHasLargeText();
  const flexBasis = actions.length % 3 === 0 && !hasLargeText ? '30%' : '45%';
  return (
    <Sheet title="Create" onClose={onClose}>
      <Row wrap gap="sm" align="stretch">
        {actions.map(({ label, icon, tone, route }) => (
          <Touchable
            key={route}
            style={[styles.action, { flexBasis }]}
            onPress={() => {
              onClose();
              router.push(route);
            }}
          >
            <IconTile icon={icon} tone={tone} size={52} />
            <AppText variant="captionStrong" align="center">
              {label}
            </AppText>
          </Touchable>
        ))}
      </Row>
    </Sheet>
  );
}

const useStyles = createStyles((colors) => ({
  action: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 14,
    paddingHorizontal: 2,
    borderRadius: radii.button,
    backgroundColor: colors.background,
  },
}));
