import Layers from 'lucide-react-native/icons/layers';
import { useController } from 'react-hook-form';

import { AppText } from '@/components/base/AppText';
import { EmptyState } from '@/components/feedback/EmptyState';
import { InputRow } from '@/components/lists/InputRow';
import { ListGroup } from '@/components/lists/ListGroup';
import type { RolloverPlan, RolloverPlanSection } from '@/core/api/generated/endpoints';
import { useFormat } from '@/core/format/useFormat';
import { useMe } from '@/core/session/MeContext';

import type { RolloverForm } from './rolloverForm';

export function FeesStep({ form, plan }: { form: RolloverForm; plan: RolloverPlan }) {
  const { currency } = useMe().institution;
  const { formatMoney } = useFormat();
  if (plan.sections.length === 0)
    return (
      <EmptyState compact icon={Layers} title="No sections yet" message="You can set fees once there are sections." />
    );
  return (
    <>
      <AppText color="muted">{`Each section’s fee for the new year, in ${currency}. Leave one blank to set it later. Concessions aren’t carried over.`}</AppText>
      <ListGroup>
        {plan.sections.map((section, index) => (
          <FeeRow
            key={section.id}
            form={form}
            section={section}
            subtitle={section.fee === null ? 'No fee this year' : `Now ${formatMoney(section.fee)}`}
            nextSectionId={plan.sections[index + 1]?.id}
          />
        ))}
      </ListGroup>
    </>
  );
}

type RowProps = {
  form: RolloverForm;
  section: RolloverPlanSection;
  subtitle: string;
  nextSectionId: string | undefined;
};

function FeeRow({ form, section, subtitle, nextSectionId }: RowProps) {
  const { field, fieldState } = useController({ control: form.control, name: `fees.${section.id}` });
  const { ref: inputRef, value = '', onChange } = field;
  return (
    <InputRow
      ref={inputRef}
      title={section.label}
      subtitle={subtitle}
      error={fieldState.error?.message}
      inputWidth={108}
      placeholder="–"
      maxLength={16}
      value={value}
      onChangeText={onChange}
      onNext={nextSectionId ? () => form.setFocus(`fees.${nextSectionId}`) : undefined}
    />
  );
}
