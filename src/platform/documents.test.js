import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { documents } from './documents.js';

const mockMoves = [];

jest.mock('expo-print', () => ({
  printAsync: jest.fn(),
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/1f2e.pdf' })),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function File(...parts) {
    this.uri = parts.join('/');
    this.move = async (to, options) => mockMoves.push([this.uri, to.uri, options]);
  },
}));

test('a PDF is A4, and is shared under its title with no way out of the cache folder', async () => {
  await documents.sharePdf({ title: 'बिल ../RAM/A1-7', page: '<p>' });
  const named = 'file:///cache/बिल-RAM-A1-7.pdf';
  expect(Print.printToFileAsync).toHaveBeenCalledWith({ html: '<p>', width: 595, height: 842 });
  expect(mockMoves).toEqual([['file:///cache/Print/1f2e.pdf', named, { overwrite: true }]]);
  expect(Sharing.shareAsync).toHaveBeenCalledWith(
    named,
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
});

test('the system dialog gets the width of the roll, in points', async () => {
  await documents.printRoll({ page: '<p>', rollMm: 58 });
  expect(Print.printAsync).toHaveBeenCalledWith({ html: '<p>', width: 164, height: 842 });
});
