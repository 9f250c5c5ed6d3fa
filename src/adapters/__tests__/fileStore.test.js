import { File } from 'expo-file-system';

import { fileStore } from '../fileStore';

// jest-expo supplies an in-memory file system; only the transfer is mocked here.
const downloadFileAsync = jest.spyOn(File, 'downloadFileAsync');
const REQUEST = { url: 'https://api.invalid/file', headers: { Authorization: 'Bearer token' } };

function downloadText(name, text, onProgress = () => {}) {
  downloadFileAsync.mockImplementationOnce(async (_url, file, options) => {
    file.write(text);
    options.onProgress({ bytesWritten: text.length, totalBytes: text.length });
    return file;
  });
  return fileStore.downloadFile(name, { ...REQUEST, onProgress });
}

afterEach(async () => {
  for (const { name } of await fileStore.listFiles()) await fileStore.removeFile(name);
});

test('lists nothing before the first download', async () => {
  expect(await fileStore.listFiles()).toEqual([]);
});

test('downloads with the given headers', async () => {
  await downloadText('letter', 'abc');

  expect(downloadFileAsync.mock.lastCall[2].headers).toEqual(REQUEST.headers);
});

test('reports a download’s progress in bytes', async () => {
  const onProgress = jest.fn();

  await downloadText('letter', 'abc', onProgress);

  expect(onProgress).toHaveBeenCalledWith(3);
});

test('returns the size of a downloaded file', async () => {
  expect(await downloadText('letter', 'abc')).toBe(3);
});

test('reads a file under its new name', async () => {
  await downloadText('partial', 'abc');

  await fileStore.renameFile('partial', 'letter');

  expect(await fileStore.listFiles()).toEqual([{ name: 'letter', byteCount: 3 }]);
  expect(await fileStore.readBase64('letter')).toBe('YWJj');
});

test('ignores the removal of a missing file', async () => {
  await expect(fileStore.removeFile('missing')).resolves.toBeUndefined();
});

test.each([
  ['iOS', 'Unable to download a file: response has status 401', 401],
  ['Android', 'Unable to download a file: response has status: 503', 503],
  ['a lost connection', 'The network connection was lost.', undefined],
])(
  'reads the HTTP status from the error message of %s',
  async (_source, message, expectedStatus) => {
    downloadFileAsync.mockRejectedValueOnce(new Error(message));

    const error = await fileStore.downloadFile('letter', REQUEST).catch((cause) => cause);

    expect(error).toHaveProperty('message', message);
    expect(error.status).toBe(expectedStatus);
  },
);
