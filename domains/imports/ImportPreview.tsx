import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import FileX from 'lucide-react-native/icons/file-x';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { AppText } from '@/components/base/AppText';
import { Column, Row } from '@/components/base/Stack';
import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/feedback/EmptyState';
import { ErrorState } from '@/components/feedback/ErrorState';
import { Notice } from '@/components/feedback/Notice';
import { PageSkeleton } from '@/components/feedback/Skeleton';
import { FormScreen } from '@/components/forms/FormScreen';
import { CountTile } from '@/components/meters/CountTile';
import { ProgressBar } from '@/components/meters/ProgressBar';
import { describeError, isApiError, isTransientError } from '@/core/api/errors';
import { api, type ImportReport } from '@/core/api/generated/endpoints';
import { operations } from '@/core/api/generated/operations';
import type { PickedFile } from '@/core/device/services';
import { useFormat } from '@/core/format/useFormat';
import { useAppForm } from '@/core/forms/useAppForm';
import { useAppDispatch } from '@/core/store/hooks';

import { ColumnList } from './ColumnList';
import { ImportQuestions } from './ImportQuestions';
import { PersonSample } from './PersonSample';
import { RowErrorList } from './RowErrorList';
import type { ImportKind } from './importKinds';
import { emptyOptions, hasOpenQuestion, hasUnknownSection, optionsSchema } from './importOptions';
import { uploadFile, usePreview } from './upload';
import { fileErrorMessages } from './wording';

const saveErrorMessages = {
  ...fileErrorMessages,
  no_response: 'The server didn’t answer. Try again: nobody will be added twice.',
};

function UploadProgress({ percentage, serverActivity }: { percentage: number; serverActivity: string }) {
  return (
    <Column gap="sm">
      <AppText aria-live="polite" variant="captionStrong" color="muted">
        {percentage < 100 ? `Uploading… ${percentage}%` : serverActivity}
      </AppText>
      <ProgressBar percentage={percentage} />
    </Column>
  );
}

function RowCounts({ report }: { report: ImportReport }) {
  const { formatNumber } = useFormat();
  if (hasOpenQuestion(report)) return <Notice tone="primary" message="Answer below, and the rows will be checked." />;
  const rejectedCount = report.rejectedRows.length;
  return (
    <Row wrap gap="sm" align="stretch">
      <CountTile label="Ready" value={formatNumber(report.validCount)} tone="success" />
      <CountTile label="Already here" value={formatNumber(report.duplicateCount)} tone="neutral" />
      <CountTile label="To fix" value={formatNumber(rejectedCount)} tone={rejectedCount > 0 ? 'danger' : 'neutral'} />
    </Row>
  );
}

function PreviewFailure({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  if (isApiError(error) && isTransientError(error))
    return <ErrorState title="Couldn’t check the file" error={error} onRetry={onRetry} />;
  return (
    <EmptyState
      icon={FileX}
      tone="danger"
      title="This can’t be imported"
      message={describeError(error, fileErrorMessages)}
    />
  );
}

type Props = { kind: ImportKind; file: PickedFile; onPickFile: () => void; onImported: (report: ImportReport) => void };

export function ImportPreview({ kind, file, onPickFile, onImported }: Props) {
  const { formatCount } = useFormat();
  const dispatch = useAppDispatch();
  const [uploadPercentage, setUploadPercentage] = useState(0);
  const form = useAppForm({
    schema: optionsSchema,
    defaultValues: emptyOptions,
    errorMessages: saveErrorMessages,
    async onSubmit(options) {
      setUploadPercentage(0);
      const result = await dispatch(uploadFile({ kind, file, options, dryRun: false }, setUploadPercentage));
      dispatch(api.util.invalidateTags([...operations[kind.operation].topics]));
      onImported(result);
    },
  });
  const { control, setValue } = form;
  const options = { ...emptyOptions, ...useWatch({ control }) };
  const { report, error, isLoading, retry } = usePreview(kind, file, options, setUploadPercentage);

  // Another sheet has other columns.
  useEffect(() => setValue('columns', ''), [options.sheet, setValue]);

  const isAnswered = report !== undefined && !hasOpenQuestion(report);
  const readyCount = isAnswered ? report.validCount : 0;
  const submitLabel = readyCount > 0 ? `${kind.verb} ${formatCount(readyCount, kind.noun)}` : kind.verb;
  const needsAnotherFile = !isLoading && (isAnswered ? readyCount === 0 : report === undefined);

  return (
    <FormScreen
      form={form}
      title={kind.title}
      subtitle={file.name}
      submitLabel={submitLabel}
      footer={
        <>
          {(isLoading || form.isSubmitting) && (
            <UploadProgress
              percentage={uploadPercentage}
              serverActivity={isLoading ? 'Checking the rows…' : 'Saving…'}
            />
          )}
          {needsAnotherFile ? (
            <Button icon={FileUp} label="Choose another file" onPress={onPickFile} />
          ) : (
            <Button
              label={submitLabel}
              disabled={isLoading || error !== undefined || readyCount === 0}
              isBusy={form.isSubmitting}
              onPress={form.submit}
            />
          )}
        </>
      }
    >
      <Column>
        {error !== undefined && <PreviewFailure error={error} onRetry={retry} />}
        {!report && isLoading && <PageSkeleton />}
        {report && (
          <>
            <RowCounts report={report} />
            <ImportQuestions form={form} options={options} report={report} />
            {isAnswered && <RowErrorList kind={kind} report={report} />}
            {isAnswered && hasUnknownSection(report) && (
              <Notice
                message="Some rows name a section that you haven’t set up."
                action={{ label: 'Sections', onPress: () => router.push('/sections') }}
              />
            )}
            <ColumnList
              report={report}
              value={options.columns}
              onChange={(columns) => setValue('columns', columns, { shouldDirty: true })}
            />
            {isAnswered && (
              <PersonSample title="Already here" people={report.duplicateSample} totalCount={report.duplicateCount} />
            )}
            {isAnswered && <PersonSample title="Ready" people={report.validSample} totalCount={report.validCount} />}
            {!needsAnotherFile && <Button variant="link" label="Choose another file" onPress={onPickFile} />}
          </>
        )}
      </Column>
    </FormScreen>
  );
}
