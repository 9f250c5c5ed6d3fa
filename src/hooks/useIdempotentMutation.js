import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import { useServerMutation } from './useServerMutation';

/**
 * A `useServerMutation` whose request gets an `id`. Until a send succeeds, the same content keeps
 * its id, so a retry after a lost response is applied once, and edited content is not dropped.
 */
export function useIdempotentMutation({ sendRequest, ...mutationOptions }) {
  const unconfirmedIdsRef = useRef(new Map());

  async function sendWithId(apiClient, content) {
    const idsByContent = unconfirmedIdsRef.current;
    const contentKey = JSON.stringify(content);
    if (!idsByContent.has(contentKey)) idsByContent.set(contentKey, randomUUID());

    const result = await sendRequest(apiClient, { ...content, id: idsByContent.get(contentKey) });
    idsByContent.clear();
    return result;
  }

  return useServerMutation({ sendRequest: sendWithId, ...mutationOptions });
}
