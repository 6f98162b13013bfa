import { useAction } from '@/components/feedback/useAction';
import { runAfterDismissal } from '@/components/overlays/Sheet';
import { isApiError } from '@/core/api/errors';
import type { PasswordConfirmation } from '@/core/api/generated/endpoints';
import { transferFile } from '@/core/api/requests';
import { useServices } from '@/core/device/ServicesContext';
import { useMe } from '@/core/session/MeContext';
import { useToday } from '@/core/session/clock';
import { useAppDispatch } from '@/core/store/hooks';
import { PasswordSheet } from '@/domains/auth/PasswordSheet';

/** The server's own limit for building and sending the archive. */
const EXPORT_TIMEOUT_MS = 30 * 60_000;

/** A binary request does not parse a refusal's body. The password is its only input, so a 400 concerns it. */
function rethrowAsPasswordError(error: unknown): never {
  if (isApiError(error) && error.status === 400) throw { ...error, code: 'wrong_password', fields: { password: '' } };
  throw error;
}

export function ExportSheet({ onClose }: { onClose: () => void }) {
  const dispatch = useAppDispatch();
  const { documents } = useServices();
  const name = `${useMe().institution.name} ${useToday()}.zip`;
  const share = useAction((archive: ArrayBuffer) =>
    documents.shareFile({ name, content: new Uint8Array(archive), mimeType: 'application/zip' }),
  );

  async function exportData(body: PasswordConfirmation) {
    const request = transferFile<ArrayBuffer>({
      url: '/institution/export',
      method: 'POST',
      body,
      responseType: 'arraybuffer',
      timeout: EXPORT_TIMEOUT_MS,
    });
    const archive = await dispatch(request).catch(rethrowAsPasswordError);
    onClose();
    runAfterDismissal(() => void share.run(archive));
  }

  return (
    <PasswordSheet
      title="Export all data"
      message="The file holds every student’s and colleague’s personal details, so keep it somewhere safe. A large college can take a few minutes."
      submitLabel="Export"
      onConfirm={exportData}
      onClose={onClose}
    />
  );
}
