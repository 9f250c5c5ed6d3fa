export const BYTES_PER_KIB = 1024;
export const BYTES_PER_MIB = 1024 * BYTES_PER_KIB;

// The server's limits, repeated so that a file is refused before it is sent.
export const MAX_DOCUMENT_BYTES = 25 * BYTES_PER_MIB;
export const MAX_ATTACHMENT_COUNT = 20;

const IMAGE = { name: 'image', icon: 'image-outline', tone: 'info', isViewable: true };
const WORD = { name: 'word', icon: 'document-outline', tone: 'violet', isViewable: false };
const EXCEL = { name: 'excel', icon: 'grid-outline', tone: 'success', isViewable: false };
const POWERPOINT = { name: 'powerPoint', icon: 'easel-outline', tone: 'accent', isViewable: false };

/** By the MIME types that the server accepts. A type that is not viewable opens in another app. */
export const DOCUMENT_TYPES = {
  'application/pdf': {
    name: 'pdf',
    icon: 'document-text-outline',
    tone: 'danger',
    isViewable: true,
  },
  'image/png': IMAGE,
  'image/jpeg': IMAGE,
  'text/plain': { name: 'text', icon: 'reader-outline', tone: 'neutral', isViewable: true },
  'application/msword': WORD,
  'application/vnd.ms-excel': EXCEL,
  'application/vnd.ms-powerpoint': POWERPOINT,
  'application/vnd.openxmlformats-officedocument.wordprocessingml.document': WORD,
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet': EXCEL,
  'application/vnd.openxmlformats-officedocument.presentationml.presentation': POWERPOINT,
};
