import type { Section } from '@/core/api/generated/endpoints';
import type { Resource } from '@/core/api/resource';
import { useMe } from '@/core/session/MeContext';
import { useSection } from '@/domains/sections/useSection';
import { useSectionList } from '@/domains/sections/useSectionList';

/** The section `requestedId`, or else one that the member teaches, or else the first. `data` is null without sections. */
export function useRegisterSection(requestedId: string | undefined): Resource<Section | null> {
  const requested = useSection(requestedId);
  const needsDefault = requested.data === null;
  const taught = useSectionList({ facultyId: useMe().staff.id }, { skip: !needsDefault });
  const [firstSection = null] = useSectionList().items;
  return needsDefault ? { ...taught, data: taught.data && (taught.items[0] ?? firstSection) } : requested;
}
