import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { fileExchange } from '@/device/file-exchange';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

/** iOS hands over a copy, and Android the user's own file. */
const PICKED_URI = Platform.select({
  ios: 'file:///mock/tmp/app.machizome-Inbox/trips.csv',
  android: 'content://documents/document/primary%3ADownload%2Ftrips.csv',
});

async function* piecesOf(...pieces) {
  yield* pieces;
}

async function pickFileWith(content, details = {}) {
  const file = new File(PICKED_URI);
  file.create({ intermediates: true, overwrite: true });
  await file.write(content);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: PICKED_URI, name: 'trips.csv', ...details }] });
  return fileExchange.pick();
}

afterEach(() => fileExchange.removeAll());

describe('writing', () => {
  test('the pieces become one UTF-8 file, with its byte-order mark', async () => {
    const uri = await fileExchange.write('visits.csv', piecesOf('\uFEFFname\r\n', '札幌市\r\n'));

    expect([...(await new File(uri).bytes())]).toEqual([...Buffer.from('\uFEFFname\r\n札幌市\r\n')]);
  });

  test('a shorter file replaces a longer one of the same name', async () => {
    await fileExchange.write('visits.csv', piecesOf('a long first export'));

    const uri = await fileExchange.write('visits.csv', piecesOf('short'));

    expect(await new File(uri).text()).toBe('short');
  });

  test('a failed write leaves nothing in the cache', async () => {
    async function* failingPieces() {
      yield 'first half';
      throw new Error('No space left');
    }

    await expect(fileExchange.write('visits.csv', failingPieces())).rejects.toThrow('No space left');
    expect(Paths.cache.size).toBe(0);
  });
});

test.each([
  ['csv', 'text/csv', 'public.comma-separated-values-text'],
  ['geojson', 'application/geo+json', 'public.geojson'],
  ['backup', 'application/json', 'public.json'],
])('a %s file is shared as %s', async (kind, mimeType, UTI) => {
  await fileExchange.share('file:///export', kind);

  expect(shareAsync).toHaveBeenLastCalledWith('file:///export', { mimeType, UTI });
});

describe('picking', () => {
  test('no type of file is greyed out', async () => {
    await pickFileWith('');

    expect(getDocumentAsync.mock.lastCall[0]).toMatchObject({ type: '*/*' });
  });

  test('cancelling gives null', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await fileExchange.pick()).toBeNull();
  });

  test('a file has its name and size before it is read', async () => {
    expect(await pickFileWith('', { size: 9000 })).toMatchObject({ name: 'trips.csv', sizeBytes: 9000 });
  });

  test('a file is measured when the picker gives no size', async () => {
    expect(await pickFileWith('12345')).toMatchObject({ sizeBytes: 5 });
  });

  test('UTF-8 is read without its byte-order mark', async () => {
    const picked = await pickFileWith('\uFEFF01100,札幌市');

    expect(await picked.readText()).toBe('01100,札幌市');
  });

  test('a name in Shift_JIS is garbled, and the fields around it survive', async () => {
    const tsuInShiftJis = [0x92, 0xc3];
    const picked = await pickFileWith(Uint8Array.of(...Buffer.from('24201,'), ...tsuInShiftJis, ...Buffer.from(',60')));

    expect(await picked.readText()).toBe('24201,\uFFFD\uFFFD,60');
  });
});

describe('removing all', () => {
  test('leaves no export or picked file in the cache', async () => {
    await fileExchange.write('visits.csv', piecesOf('records'));
    await pickFileWith('records');

    await fileExchange.removeAll();

    expect(Paths.cache.size).toBe(0);
  });

  test("leaves no copy made by iOS's picker, and spares the user's own file on Android", async () => {
    await pickFileWith('records');

    await fileExchange.removeAll();

    expect(new File(PICKED_URI).exists).toBe(Platform.OS === 'android');
  });
});
