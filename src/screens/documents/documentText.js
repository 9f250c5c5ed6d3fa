import { DOCUMENT_TYPES } from '../../constants/documentTypes';
import { documentStrings } from '../../i18n/documents';
import { joinDetails } from '../../utils/text';

/** Returns the name without its extension, which the type beside it replaces. */
export function formatDocumentTitle({ name }) {
  return name.replace(/\.\w+$/, '') || name;
}

export function formatDocumentType({ mimeType }) {
  return documentStrings.types[DOCUMENT_TYPES[mimeType].name];
}

/** "PDF · 2.4 MB" */
export function formatDocumentDetails(document) {
  return joinDetails(formatDocumentType(document), documentStrings.formatSize(document.byteCount));
}
