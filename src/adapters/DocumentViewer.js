export function DocumentViewer() {
  return null;
}
