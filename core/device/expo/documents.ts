import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { DeviceServices } from '../services';

const SHARED_DIRECTORY = 'shared';
/** Where expo-document-picker copies a picked file. */
const PICKED_DIRECTORY = 'DocumentPicker';

const uniformTypeIdentifiers = {
  'text/csv': 'public.comma-separated-values-text',
  'text/plain': 'public.plain-text',
  'application/zip': 'public.zip-archive',
  'application/pdf': 'com.adobe.pdf',
};

async function writeAndShare(
  name: string,
  content: string | Uint8Array,
  mimeType: keyof typeof uniformTypeIdentifiers,
) {
  // File names include users' text, such as a section's label.
  const file = new File(Paths.cache, SHARED_DIRECTORY, name.replace(/[\\/:*?"<>|%#]/g, '-'));
  file.create({ intermediates: true, overwrite: true });
  await file.write(content);
  await shareAsync(file.uri, { mimeType, UTI: uniformTypeIdentifiers[mimeType] });
}

export const documents: DeviceServices['documents'] = {
  shareFile: ({ name, content, mimeType }) => writeAndShare(name, content, mimeType),
  async sharePdf(name, html) {
    const printed = new File((await printToFileAsync({ html })).uri);
    const content = await printed.bytes();
    printed.delete();
    await writeAndShare(`${name}.pdf`, content, 'application/pdf');
  },
  async printHtml(html) {
    try {
      await printAsync({ html });
    } catch (error) {
      // iOS rejects when the user closes the print dialog.
      if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }
  },
  async deleteCopies() {
    for (const name of [SHARED_DIRECTORY, PICKED_DIRECTORY]) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
  async pickFile() {
    // No type filter: Android greys out CSV files whose provider reports another MIME type.
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (!asset) return null;
    const formPart = { uri: asset.uri, name: asset.name, type: asset.mimeType ?? 'application/octet-stream' };
    // React Native's FormData takes this descriptor in place of a Blob.
    return { name: asset.name, size: asset.size ?? null, formPart: formPart as unknown as Blob };
  },
};
