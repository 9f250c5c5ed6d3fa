import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { shareSheet } from '../shareSheet';

// jest-expo supplies an in-memory file system.
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

async function shareCsv(fileName) {
  await shareSheet.shareContent({ fileName, mimeType: 'text/csv', content: 'Date' });
  return getSharedFile();
}

function createCachedFile(name, text) {
  const file = new File(Paths.cache, name);
  file.write(text);
  return file;
}

test('shares content as a file of the given name and type', async () => {
  const file = await shareCsv('Logs.csv');

  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/\/Logs\.csv$/), {
    mimeType: 'text/csv',
  });
  expect(await file.text()).toBe('Date');
});

test('replaces the characters that would make a name a path', async () => {
  const file = await shareCsv('../ICU:nights.csv');

  expect(file.name).toBe('__ICU_nights.csv');
});

test('shares a copy of a cached document, and keeps the original', async () => {
  const original = createCachedFile('v1_letter', 'Dear Ana');

  await shareSheet.shareFile({ fileName: 'Letter.txt', mimeType: 'text/plain', uri: original.uri });

  expect(await getSharedFile().text()).toBe('Dear Ana');
  expect(original.exists).toBe(true);
});

test('shares a page as a PDF, and leaves no copy in the print directory', async () => {
  const { uri } = createCachedFile('printed.pdf', '%PDF');
  printToFileAsync.mockResolvedValue({ uri });

  await shareSheet.sharePdf({ fileName: 'Summary.pdf', html: '<h1>Ana</h1>' });

  expect(await getSharedFile().text()).toBe('%PDF');
  expect(new File(uri).exists).toBe(false);
});

test('removes a shared file at the next share', async () => {
  const firstFile = await shareCsv('First.csv');

  await shareCsv('Second.csv');

  expect(firstFile.exists).toBe(false);
});

test('does not treat a closed print dialog as a failure', async () => {
  printAsync.mockRejectedValue({ code: 'ERR_PRINT_INCOMPLETE' });

  await expect(shareSheet.printHtml('<h1>Code</h1>')).resolves.toBeUndefined();
});

test('rejects when printing fails', async () => {
  printAsync.mockRejectedValue(new Error('The printer is offline'));

  await expect(shareSheet.printHtml('<h1>Code</h1>')).rejects.toThrow('The printer is offline');
});
