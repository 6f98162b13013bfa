import { AppText } from '@/components/base/AppText';
import type { AuditChange } from '@/core/api/generated/endpoints';

type Props = { change: AuditChange; numberOfLines?: number };

/** "Phone: 9000000201 → 9000000305". A value that was set for the first time has no arrow. */
export function ChangeText({ change: { field, before, after }, numberOfLines }: Props) {
  return (
    <AppText
      variant="caption"
      color="muted"
      numberOfLines={numberOfLines}
      accessibilityLabel={before ? `${field} changed from ${before} to ${after || 'nothing'}` : undefined}
    >
      {field}: {!!before && `${before} → `}
      <AppText variant="captionStrong">{after || 'Removed'}</AppText>
    </AppText>
  );
}
