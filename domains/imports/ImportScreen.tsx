import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import Columns3 from 'lucide-react-native/icons/columns-3';
import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';

import { IconTile } from '@/components/base/IconTile';
import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { useAction } from '@/components/feedback/useAction';
import { useCsvExport } from '@/components/feedback/useCsvExport';
import { goBack, NavigationHeader } from '@/components/layout/Header';
import { ScrollScreen } from '@/components/layout/Screen';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { useToast } from '@/components/overlays/Toast';
import type { ImportReport } from '@/core/api/generated/endpoints';
import { useServices } from '@/core/device/ServicesContext';
import type { PickedFile } from '@/core/device/services';
import { useFormat } from '@/core/format/useFormat';

import { ImportPreview } from './ImportPreview';
import { RowErrorList } from './RowErrorList';
import { type ImportKind, staffImport, studentImport } from './importKinds';
import { MAX_FILE_BYTES, useSectionsKey } from './upload';
import { TOO_LARGE_MESSAGE } from './wording';

function ImportIntroduction({ kind, onPickFile }: { kind: ImportKind; onPickFile: () => void }) {
  const shareTemplate = useCsvExport(() => ({ name: `${kind.fileName}-template`, rows: [kind.templateHeaders] }));
  return (
    <ScrollScreen
      header={<NavigationHeader closes title={kind.title} subtitle={kind.limits} />}
      footer={<Button icon={FileUp} label="Choose a file" onPress={onPickFile} />}
    >
      <EmptyState icon={FileSpreadsheet} title="Bring in your spreadsheet" message={kind.introduction} />
      <ListGroup>
        <ListRow
          title="Keep your own headings"
          subtitle={kind.requirements}
          leading={<IconTile icon={Columns3} tone="success" />}
        />
        <ListRow
          title="Nobody is added twice"
          subtitle="You can fix a file and import it again."
          leading={<IconTile icon={ShieldCheck} tone="success" />}
        />
        <ListRow
          title="Get a template"
          subtitle="An empty sheet with every column."
          leading={<IconTile icon={Download} />}
          onPress={shareTemplate.run}
        />
      </ListGroup>
    </ScrollScreen>
  );
}

function ImportResult({ kind, report }: { kind: ImportKind; report: ImportReport }) {
  const { formatCount } = useFormat();
  const duplicatesText =
    report.duplicateCount > 0 ? ` ${formatCount(report.duplicateCount, 'row was', 'rows were')} already here.` : '';
  return (
    <ScrollScreen
      header={<NavigationHeader closes title={kind.title} />}
      footer={<Button label="Done" onPress={goBack} />}
    >
      <EmptyState
        icon={CircleCheckBig}
        tone="success"
        title={`${formatCount(report.validCount, kind.noun)} ${kind.pastVerb}`}
        message={(report.validCount > 0 ? kind.outcome : '') + duplicatesText}
      />
      <RowErrorList kind={kind} report={report} />
    </ScrollScreen>
  );
}

function ImportFlow({ kind }: { kind: ImportKind }) {
  const { documents } = useServices();
  const showToast = useToast();
  // The sections load while the user picks a file, so that their arrival does not repeat the first upload.
  useSectionsKey();
  // A corrected file can have the same name, so `pickCount` restarts the preview.
  const [picked, setPicked] = useState<{ file: PickedFile; pickCount: number }>();
  const [result, setResult] = useState<ImportReport>();

  const pickFile = useAction(async () => {
    const file = await documents.pickFile();
    if (!file) return;
    if ((file.size ?? 0) > MAX_FILE_BYTES) showToast({ message: TOO_LARGE_MESSAGE, tone: 'danger' });
    else setPicked({ file, pickCount: (picked?.pickCount ?? 0) + 1 });
  });

  if (result) return <ImportResult kind={kind} report={result} />;
  if (!picked) return <ImportIntroduction kind={kind} onPickFile={pickFile.run} />;
  return (
    <ImportPreview
      key={picked.pickCount}
      kind={kind}
      file={picked.file}
      onPickFile={pickFile.run}
      onImported={setResult}
    />
  );
}

export function StudentImportScreen() {
  return <ImportFlow kind={studentImport} />;
}

export function StaffImportScreen() {
  return <ImportFlow kind={staffImport} />;
}
