import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';

import { Column } from '@/components/base/Stack';
import { IconButton } from '@/components/controls/IconButton';
import { TextField } from '@/components/forms/TextField';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import type { AppForm } from '@/core/forms/useAppForm';

import { addDepartment, type setupSchema } from './institutionRules';

type Props = { form: AppForm<z.input<typeof setupSchema>, z.output<typeof setupSchema>> };

export function DepartmentsField({ form }: Props) {
  const departments = useWatch({ control: form.control, name: 'departments' });

  function addTypedDepartment() {
    form.setValue('departments', addDepartment(departments, form.getValues('typedDepartment')));
    form.setValue('typedDepartment', '');
  }

  function removeDepartment(name: string) {
    form.setValue(
      'departments',
      departments.filter((other) => other !== name),
    );
  }

  return (
    <Column gap="sm">
      <TextField
        form={form}
        name="typedDepartment"
        label="Departments"
        kind="name"
        placeholder="e.g. Physics"
        hint="Add them one at a time. You can add more later."
        maxLength={120}
        submitBehavior="submit"
        onSubmitEditing={addTypedDepartment}
        trailing={<IconButton plain icon={Plus} label="Add department" onPress={addTypedDepartment} />}
      />
      {departments.length > 0 && (
        <ListGroup>
          {departments.map((name) => (
            <ListRow
              key={name}
              title={name}
              action={<IconButton plain icon={X} label={`Remove ${name}`} onPress={() => removeDepartment(name)} />}
            />
          ))}
        </ListGroup>
      )}
    </Column>
  );
}
