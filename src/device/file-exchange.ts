import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync, type SharingOptions } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileExchange, FileKind } from '@/services/interfaces/file-exchange';

const EXCHANGE_FOLDER = 'exchange';
/** Where iOS's share sheet is given a second copy of a file whose type prefers another extension. */
const SHARE_SHEET_FOLDER = 'expo-sharing-tmp';

const FILE_TYPES: Record<FileKind, SharingOptions> = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  geojson: { mimeType: 'application/geo+json', UTI: 'public.geojson' },
  backup: { mimeType: 'application/json', UTI: 'public.json' },
};

export const fileExchange: FileExchange = {
  async write(name, pieces) {
    const file = exchangeFile(name);
    file.create({ overwrite: true });
    try {
      await writePieces(file, pieces);
    } catch (error) {
      if (file.exists) file.delete();
      throw error;
    }
    return file.uri;
  },

  share: (uri, kind) => shareAsync(uri, FILE_TYPES[kind]),

  async pick() {
    // Any type, as other apps label CSV and JSON in many ways. No copy, so that a huge file can be refused at once.
    const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
    if (result.canceled) return null;

    const [{ uri, name, size }] = result.assets;
    const file = new File(uri);
    // iOS makes a copy regardless, in a temporary folder where `removeAll` would not find it.
    if (Platform.OS === 'ios') await file.move(exchangeFile('picked'), { overwrite: true });

    return {
      name,
      sizeBytes: size ?? file.size,
      // On iOS, `file.text()` throws on bytes that are not UTF-8.
      readText: async () => new TextDecoder().decode(await file.bytes()),
    };
  },

  async removeAll() {
    for (const name of [EXCHANGE_FOLDER, SHARE_SHEET_FOLDER]) {
      const folder = new Directory(Paths.cache, name);
      if (folder.exists) folder.delete();
    }
  },
};

function exchangeFile(name: string): File {
  const folder = new Directory(Paths.cache, EXCHANGE_FOLDER);
  folder.create({ idempotent: true });
  return new File(folder, name);
}

async function writePieces(file: File, pieces: AsyncIterable<string>): Promise<void> {
  // Through a handle, a full disk is an error. Appending with `file.write()` would crash the app on iOS.
  const handle = file.open(FileMode.WriteOnly);
  const encoder = new TextEncoder();
  try {
    for await (const piece of pieces) await handle.writeBytes(encoder.encode(piece));
  } finally {
    handle.close();
  }
}
