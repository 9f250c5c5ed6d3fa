export function QrScanner() {
  return null;
}
