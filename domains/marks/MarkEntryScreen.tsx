import { router, useLocalSearchParams } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import { useWatch } from 'react-hook-form';

import { IconTile } from '@/components/base/IconTile';
import { FieldFrame } from '@/components/forms/FieldFrame';
import { FormScreen } from '@/components/forms/FormScreen';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { joinDetails } from '@/core/format/text';
import { useAppForm } from '@/core/forms/useAppForm';
import { useMe } from '@/core/session/MeContext';
import { useAppSelector } from '@/core/store/hooks';
import { SectionField } from '@/domains/sections/SectionField';
import { useSection } from '@/domains/sections/useSection';

import { ExamLabelFields } from './ExamLabelFields';
import { createSheetDraftKey, listDraftSelections, type SheetSelection, sheetSelectionSchema } from './markSheet';

function openSheet(selection: SheetSelection) {
  router.push({ pathname: '/marks/sheet', params: selection });
}

/** Chooses the section, exam and subject whose marks are entered next. */
export function MarkEntryScreen() {
  const params = useLocalSearchParams<{ sectionId?: string }>();
  const { academicYear } = useMe().institution;
  const form = useAppForm({
    schema: sheetSelectionSchema,
    defaultValues: { sectionId: params.sectionId ?? '', academicYear, term: '', exam: '', subject: '' },
    onSubmit: async (selection) => openSheet(selection),
  });
  const sectionId = useWatch({ control: form.control, name: 'sectionId' });
  return (
    // The choices are not a record, so leaving asks no question.
    <FormScreen
      form={{ ...form, hasChanges: false }}
      title="Enter marks"
      subtitle="One subject for a whole section"
      submitLabel="Open class list"
    >
      <SheetDrafts />
      <SectionField form={form} name="sectionId" label="Section" />
      <ExamLabelFields form={form} sectionId={sectionId} />
    </FormScreen>
  );
}

function SheetDrafts() {
  const selections = listDraftSelections(Object.keys(useAppSelector((state) => state.drafts)));
  if (selections.length === 0) return null;
  return (
    <FieldFrame label="Not saved yet">
      <ListGroup>
        {selections.map((selection) => (
          <SheetDraftRow key={createSheetDraftKey(selection)} selection={selection} />
        ))}
      </ListGroup>
    </FieldFrame>
  );
}

function SheetDraftRow({ selection }: { selection: SheetSelection }) {
  const section = useSection(selection.sectionId).data;
  return (
    <ListRow
      title={selection.subject}
      subtitle={joinDetails(section?.label, selection.exam, selection.term)}
      leading={<IconTile icon={History} tone="warning" />}
      onPress={() => openSheet(selection)}
    />
  );
}
