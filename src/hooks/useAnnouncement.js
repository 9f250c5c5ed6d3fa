import { useEffect } from 'react';

import { useServices } from './useServices';

/** Has the screen reader speak `message`, and then any `detail`, whenever it appears or changes. */
export function useAnnouncement(message, detail) {
  const { screenReader } = useServices().adapters;

  useEffect(() => {
    if (message) screenReader.announceMessage(detail ? `${message}. ${detail}` : message);
  }, [detail, message, screenReader]);
}
