import { createDocumentAdapters } from '../../../tests/support/documentAdapters';
import { createMemoryKeyValueStore } from '../../../tests/support/memoryKeyValueStore';
import { MAX_DOCUMENT_BYTES } from '../../constants/documentTypes';
import { createDocumentStore } from '../../store/documentStore';
import { createDocumentCache } from '../documentCache';
import { MAX_CACHE_BYTES, MAX_PREFETCH_BYTES } from '../documentEviction';

const CACHE_CAPACITY = MAX_CACHE_BYTES / MAX_DOCUMENT_BYTES;
const PREFETCH_CAPACITY = MAX_PREFETCH_BYTES / MAX_DOCUMENT_BYTES;

let files;
let documentStore;
let downloadDocument;
let cache;

function buildDocument(id) {
  return { id, byteCount: MAX_DOCUMENT_BYTES };
}

function buildDocuments(prefix, count) {
  return Array.from({ length: count }, (_, index) => buildDocument(`${prefix}-${index}`));
}

// The cache reads only the length, so no bytes are allocated.
async function writeFile({ fileName, document }) {
  files.set(fileName, { length: document.byteCount });
}

function getCachedIds() {
  return documentStore.getState().cachedIds;
}

async function fillCache() {
  for (const document of buildDocuments('opened', CACHE_CAPACITY))
    await cache.openDocument(document);
}

function prefetchHandouts(documents) {
  return cache.prefetchDocuments({ userId: 'ana', group: 'handouts', documents });
}

beforeEach(async () => {
  const adapters = {
    ...createDocumentAdapters(),
    keyValueStore: createMemoryKeyValueStore(),
    filePicker: { removePickedFiles: jest.fn() },
    shareSheet: { removeSharedFiles: jest.fn() },
    crashReporter: { recordError: (error) => Promise.reject(error) },
  };
  files = adapters.fileStore.files;
  documentStore = createDocumentStore();
  downloadDocument = jest.fn(writeFile);
  cache = createDocumentCache({ adapters, documentStore, downloader: { downloadDocument } });
  await cache.openCache('ana');
});

test('downloads a document once for concurrent and later callers', async () => {
  const document = buildDocument('slides');

  await Promise.all([prefetchHandouts([document]), cache.openDocument(document)]);
  await cache.openDocument(document);

  expect(downloadDocument).toHaveBeenCalledTimes(1);
});

test('evicts the least recently opened document, also after a restart', async () => {
  await fillCache();
  await cache.openDocument(buildDocument('opened-0'));
  await cache.openCache('ana');

  await cache.openDocument(buildDocument('new'));

  expect(files.size).toBe(CACHE_CAPACITY);
  expect(getCachedIds()).not.toContain('opened-1');
});

test('keeps an upcoming handout while opened documents fill the cache', async () => {
  await prefetchHandouts([buildDocument('slides')]);

  await fillCache();

  expect(getCachedIds()).toContain('slides');
});

test('evicts a past handout that was never opened first', async () => {
  await fillCache();
  await prefetchHandouts([buildDocument('past')]);

  await prefetchHandouts([buildDocument('upcoming')]);

  expect(getCachedIds()).not.toContain('past');
});

test('prefetches no more than its limit', async () => {
  await prefetchHandouts(buildDocuments('handout', CACHE_CAPACITY));

  expect(files.size).toBe(PREFETCH_CAPACITY);
});

test('continues a prefetch after one download fails', async () => {
  downloadDocument.mockRejectedValueOnce(new Error('connection reset'));

  await prefetchHandouts(buildDocuments('handout', 2));

  expect(getCachedIds()).toEqual(['handout-1']);
});

test('downloads again a file that the system purged', async () => {
  await cache.openDocument(buildDocument('slides'));
  files.clear();

  const fileName = await cache.openDocument(buildDocument('slides'));

  expect(files.has(fileName)).toBe(true);
});

test('removes partial downloads and the files of another user when a session opens', async () => {
  await cache.openDocument(buildDocument('letter'));
  files.set('interrupted.partial', { length: 1 });

  await cache.openCache('li');

  expect(files.size).toBe(0);
  expect(getCachedIds()).toEqual([]);
});

test('discards a download that finishes after sign-out', async () => {
  downloadDocument.mockImplementationOnce(async (request) => {
    cache.closeCache();
    await cache.eraseCache();
    await writeFile(request);
  });

  await expect(cache.openDocument(buildDocument('letter'))).rejects.toThrow('session has ended');

  expect(files.size).toBe(0);
});
