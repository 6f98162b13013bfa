import { Avatar } from '../base/Avatar';
import { useIsNarrow } from '../layout/useIsNarrow';

/** The `leading` of a ListRow that also has `trailing`. It is omitted where the text needs its width. */
export function RowAvatar({ name }: { name: string }) {
  return useIsNarrow() ? null : <Avatar name={name} />;
}
