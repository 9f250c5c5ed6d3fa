// The server's limits, repeated so that a form can refuse an entry while offline.
export const MAX_NAME_LENGTH = 200;
export const MAX_TEXT_LENGTH = 10_000;
export const MAX_ID_COUNT = 1_000;
export const MAX_PAGE_SIZE = 200;
export const MIN_DATE = '2000-01-01';
