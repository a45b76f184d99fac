import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { createFakeFiles } from '../../test/fakes/files.js';
import { files } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function onAndroid() {
  const saved = [];
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  shareAsync.mockImplementation(async (uri, { mimeType }) => {
    const file = new File(uri);
    saved.push({ name: file.name, mimeType, bytes: await file.bytes() });
  });
  async function offer(name, bytes) {
    // The picker's copy has a name of its own.
    const copy = new File(Paths.cache, 'picked-copy');
    copy.create({ overwrite: true });
    await copy.write(bytes);
    getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ name, uri: copy.uri }] });
  }
  return { ...files, offer, saved };
}

describe.each([
  ['the Android adapter', onAndroid],
  ['the fake', createFakeFiles],
])('%s', (_, open) => {
  test('gives the picked file, or null if the owner backs out', async () => {
    const device = open();
    await device.offer('सामान.csv', Uint8Array.of(0, 200, 65));
    const file = await device.pick({ extensions: ['.csv'] });
    expect([file.name, file.size, [...(await file.read())]]).toEqual(['सामान.csv', 3, [0, 200, 65]]);
    expect(await device.pick({ extensions: ['.csv'] })).toBeNull();
  });

  test('writes and reads a file in pieces', async () => {
    const device = open();
    await device.saveInPieces(
      { name: 'a.shopbackup', mimeType: 'application/octet-stream' },
      async (write) => {
        await write(Uint8Array.of(1, 2));
        await write(Uint8Array.of(3, 4));
      },
    );
    await device.offer('a.shopbackup', device.saved[0].bytes);
    expect([...(await (await device.pick({})).readRange(1, 2))]).toEqual([2, 3]);
  });

  test('saves a shorter file over an earlier one of its name', async () => {
    const device = open();
    await device.save({ name: 'a.csv', mimeType: 'text/csv', bytes: Uint8Array.of(1, 2, 3) });
    await device.save({ name: 'a.csv', mimeType: 'text/csv', bytes: Uint8Array.of(255) });
    const { name, mimeType, bytes } = device.saved[1];
    expect([name, mimeType, [...bytes]]).toEqual(['a.csv', 'text/csv', [255]]);
  });
});

test('removing the copies empties the cache, apart from the fonts', () => {
  new Directory(Paths.cache, 'DocumentPicker').create({ idempotent: true });
  for (const name of ['shop.xlsx', 'DocumentPicker/dues.csv', 'ExponentAsset-1a.ttf']) {
    new File(Paths.cache, name).create({ overwrite: true });
  }
  files.removeCopies();
  expect(Paths.cache.list().map(({ name }) => name)).toEqual(['ExponentAsset-1a.ttf']);
});
