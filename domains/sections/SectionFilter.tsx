import { useState } from 'react';

import { Chip } from '@/components/controls/Chip';

import { SectionPicker } from './SectionPicker';
import { useSection } from './useSection';

const allOption = { value: '', label: 'All sections' };

type Props = {
  value: string | undefined;
  onChange: (sectionId: string | undefined) => void;
  /** Offers only this department's sections. */
  departmentId?: string;
};

export function SectionFilter({ value, onChange, departmentId }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  const section = useSection(value).data;
  const selectedLabel = value ? (section?.label ?? 'One section') : undefined;
  return (
    <>
      <Chip
        label={selectedLabel ?? 'Section'}
        accessibilityLabel={`Section: ${selectedLabel ?? allOption.label}`}
        isSelected={!!value}
        opensPicker
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SectionPicker
          title="Section"
          selectedId={value ?? allOption.value}
          departmentId={departmentId}
          leadingOptions={[allOption]}
          onSelect={(sectionId) => onChange(sectionId || undefined)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
