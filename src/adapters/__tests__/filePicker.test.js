import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

import { filePicker } from '../filePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const ASSET = { uri: 'file:///cache/1.csv', name: 'Roster.csv', size: 12, mimeType: 'text/csv' };

test('returns the file as the part that React Native’s FormData uploads', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [ASSET] });

  expect(await filePicker.pickFile()).toEqual({
    name: 'Roster.csv',
    byteCount: 12,
    formDataPart: { uri: ASSET.uri, name: 'Roster.csv', type: 'text/csv' },
  });
});

test('gives a file of unknown type the content type that Android requires', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ ...ASSET, mimeType: null }] });

  const { formDataPart } = await filePicker.pickFile();

  expect(formDataPart.type).toBe('application/octet-stream');
});

test('returns null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await filePicker.pickFile()).toBeNull();
});

test('removes the copies that the system picker made', () => {
  const directory = new Directory(Paths.cache, 'DocumentPicker');
  directory.create();
  const copy = new File(directory, '1.csv');
  copy.write('Name');

  filePicker.removePickedFiles();

  expect(copy.exists).toBe(false);
});

test('has nothing to remove before the first pick', () => {
  expect(filePicker.removePickedFiles).not.toThrow();
});
