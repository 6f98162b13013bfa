import { useEffect, useState } from 'react';

import { MAX_PAGE_LIMIT } from '@/core/api/fetchAllItems';
import type { ImportReport } from '@/core/api/generated/endpoints';
import { transferFile } from '@/core/api/requests';
import type { PickedFile } from '@/core/device/services';
import { useAppDispatch } from '@/core/store/hooks';
import { useSectionList } from '@/domains/sections/useSectionList';

import type { ImportKind } from './importKinds';
import type { ImportOptions } from './importOptions';

export const MAX_FILE_BYTES = 10 * 1024 * 1024;
/** Covers the largest file on a slow connection. */
const UPLOAD_TIMEOUT_MS = 180_000;

type Upload = { kind: ImportKind; file: PickedFile; options: ImportOptions; dryRun: boolean };

export function uploadFile({ kind, file, options, dryRun }: Upload, onProgress: (percentage: number) => void) {
  const body = new FormData();
  body.append('file', file.formPart);
  return transferFile<ImportReport>({
    url: kind.path,
    method: 'POST',
    body,
    // Without it, axios sends React Native's FormData as URL-encoded, which Android refuses.
    headers: { 'Content-Type': 'multipart/form-data' },
    params: { dryRun, ...Object.fromEntries(Object.entries(options).filter(([, value]) => value !== '')) },
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(Math.round(progress * 100)),
  });
}

/** Changes when a section is added, renamed or deleted. Beyond MAX_PAGE_LIMIT sections, only the count is compared. */
export function useSectionsKey() {
  const { data } = useSectionList({ limit: MAX_PAGE_LIMIT });
  return data && JSON.stringify([data.totalCount, data.items.map((section) => section.label)]);
}

type Outcome = { requestKey: string; report?: ImportReport; error?: unknown };

/** Runs a dry run whenever `options` or the college's sections change. The last report stays until the next one arrives. */
export function usePreview(
  kind: ImportKind,
  file: PickedFile,
  options: ImportOptions,
  onProgress: (percentage: number) => void,
) {
  const dispatch = useAppDispatch();
  const [attempt, setAttempt] = useState(0);
  const [outcome, setOutcome] = useState<Outcome>();
  const optionsJson = JSON.stringify(options);
  const sectionsKey = useSectionsKey();
  const requestKey = JSON.stringify([attempt, options, sectionsKey]);

  useEffect(() => {
    let isCurrent = true;
    dispatch(uploadFile({ kind, file, options: JSON.parse(optionsJson), dryRun: true }, onProgress)).then(
      (report) => isCurrent && setOutcome({ requestKey, report }),
      (error: unknown) => isCurrent && setOutcome((previous) => ({ requestKey, report: previous?.report, error })),
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, file, kind, onProgress, optionsJson, requestKey]);

  const isLoading = outcome?.requestKey !== requestKey;
  return {
    report: outcome?.report,
    error: isLoading ? undefined : outcome.error,
    isLoading,
    retry: () => setAttempt(attempt + 1),
  };
}
