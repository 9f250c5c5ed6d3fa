export function StandInQrScanner() {
  return null;
}
