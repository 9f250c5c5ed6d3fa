async function downloadFile({ fileName, uri }) {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
}

async function printHtml(html) {
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, hidden: true });
  frame.onload = () => {
    frame.contentWindow.onafterprint = () => frame.remove();
    frame.contentWindow.print();
  };
  document.body.append(frame);
}

/** Downloads what a phone would share, and opens the print dialog in place of making a PDF. */
export const browserShareSheet = {
  shareContent: ({ fileName, mimeType, content }) =>
    downloadFile({ fileName, uri: URL.createObjectURL(new Blob([content], { type: mimeType })) }),
  shareFile: downloadFile,
  sharePdf: ({ html }) => printHtml(html),
  shareText: (text) => navigator.clipboard.writeText(text),
  printHtml,
  removeSharedFiles() {},
};
