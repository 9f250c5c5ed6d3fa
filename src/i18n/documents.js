import { BYTES_PER_KIB, BYTES_PER_MIB } from '../constants/documentTypes';

export const documentStrings = {
  types: {
    pdf: 'PDF',
    image: 'Image',
    text: 'Text',
    word: 'Word',
    excel: 'Excel',
    powerPoint: 'PowerPoint',
  },
  onThisPhone: 'On this phone',
  notDownloaded: 'Not downloaded',
  formatSize: (byteCount) =>
    byteCount < BYTES_PER_MIB
      ? `${Math.ceil(byteCount / BYTES_PER_KIB)} KB`
      : `${(byteCount / BYTES_PER_MIB).toFixed(1)} MB`,

  handouts: 'Handouts',
  addHandout: 'Add handout',
  noHandouts: 'No handouts yet',
  handoutsOffline: 'Handouts will load when you’re back online',

  portfolio: 'Portfolio',
  addDocument: 'Add document',
  readOnlyTitle: 'Kept by your program',
  readOnlyMessage: 'Ask your coordinator to add or remove a document.',
  emptyPortfolioTitle: 'No documents yet',
  emptyPortfolioMessage:
    'Certificates, letters and reviews that your program adds will appear here.',
  emptyManagedPortfolioMessage: 'Add certificates, letters and reviews for this person to read.',

  uploadHint: 'PDF, image, text or Office files of up to 25 MB',
  uploading: 'Uploading',
  cancelUpload: 'Cancel upload',
  tooLarge: 'This file is too large. The limit is 25 MB.',
  dismiss: 'Dismiss',
  formatUploaded: (name) => `${name} added`,
  formatUploadFailed: (name) => `${name} wasn’t added`,

  deleteTitle: 'Delete this document?',
  deleted: 'Document deleted',
  formatDeleteMessage: (name) => `${name} will be removed for everyone. This can’t be undone.`,
  formatRemove: (name) => `Remove ${name}`,

  downloading: 'Downloading',
  opening: 'Opening',
  share: 'Share',
  openElsewhere: 'Open in another app',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  goToPage: 'Go to page',
  formatPage: (pageNumber) => `Page ${pageNumber}`,
  formatPagePosition: (pageNumber, pageCount) => `Page ${pageNumber} of ${pageCount}`,
  formatOfficeTitle: (typeName) => `${typeName} files open in another app`,
  officeMessage: 'It’s saved on this phone, so you can open it offline too.',

  notCachedTitle: 'Not on this phone yet',
  notCachedMessage: 'It will download when you’re back online, and then open offline too.',
  downloadFailedTitle: 'Couldn’t download this',
  downloadInterrupted:
    'The download stopped before it finished. Check your connection and free space.',
  noLongerAvailable: 'This document is no longer available',
  downloadAgain: 'Download again',
  viewerFailures: {
    corrupt: {
      title: 'This file is damaged',
      message: 'If downloading it again doesn’t help, ask your coordinator for a new copy.',
    },
    encrypted: {
      title: 'This PDF has a password',
      message: 'Open it in another app to enter the password.',
    },
    unsupported: {
      title: 'This file can’t be shown here',
      message: 'Another app on your phone may be able to open it.',
    },
    crashed: {
      title: 'The viewer stopped',
      message: 'Your phone may be low on memory. Try again, or share the file to another app.',
    },
  },
};
