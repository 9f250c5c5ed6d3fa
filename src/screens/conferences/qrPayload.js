const PAYLOAD_PATTERN = /^session:([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}):([\w-]{1,200})$/;

export function formatQrPayload({ id, qrToken }) {
  return `session:${id}:${qrToken}`;
}

/** Returns the check-in request that a scanned text stands for, or null for any other QR code. */
export function parseQrPayload(text) {
  const match = PAYLOAD_PATTERN.exec(text.trim());
  return match && { sessionId: match[1], qrToken: match[2] };
}
