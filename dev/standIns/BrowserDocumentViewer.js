export function BrowserDocumentViewer() {
  return null;
}
