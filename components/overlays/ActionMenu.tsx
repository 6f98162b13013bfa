import type { LucideIcon } from 'lucide-react-native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { View } from 'react-native';

import { IconTile } from '../base/IconTile';
import { IconButton } from '../controls/IconButton';
import { ListRow } from '../lists/ListRow';

import { runAfterDismissal, Sheet } from './Sheet';

export type MenuAction = {
  label: string;
  detail?: string;
  icon: LucideIcon;
  isDestructive?: boolean;
  onPress: () => void;
};

/** A false entry is left out, so an action can be written as `canEdit && {…}`. */
type Props = { title: string; actions: (MenuAction | false)[] };

export function ActionSheet({ title, actions, onClose }: Props & { onClose: () => void }) {
  return (
    <Sheet title={title} onClose={onClose}>
      <View style={{ margin: -14, marginTop: -4 }}>
        {actions.map(
          (action) =>
            action && (
              <ListRow
                key={action.label}
                title={action.label}
                subtitle={action.detail}
                leading={<IconTile icon={action.icon} tone={action.isDestructive ? 'danger' : 'primary'} />}
                trailing={null}
                onPress={() => {
                  onClose();
                  runAfterDismissal(action.onPress);
                }}
              />
            ),
        )}
      </View>
    </Sheet>
  );
}

/** A header button that opens an ActionSheet. It renders nothing when there are no actions. */
export function ActionMenu(props: Props) {
  const [isOpen, setIsOpen] = useState(false);
  if (!props.actions.some(Boolean)) return null;
  return (
    <>
      <IconButton icon={Ellipsis} label="More actions" onPress={() => setIsOpen(true)} />
      {isOpen && <ActionSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
