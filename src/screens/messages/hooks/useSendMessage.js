import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

import { RESOURCES } from '../../../constants/resources';
import { useServerMutation } from '../../../hooks/useServerMutation';

/**
 * A `useServerMutation` whose request gets an `id`. Until a send succeeds, the same content keeps
 * its id, so a retry after a lost response is delivered once, and an edited text is not dropped.
 */
export function useSendMessage({ sendRequest, ...mutationOptions }) {
  const unconfirmedIdsRef = useRef(new Map());

  async function sendWithId(apiClient, content) {
    const idsByContent = unconfirmedIdsRef.current;
    const contentKey = JSON.stringify(content);
    if (!idsByContent.has(contentKey)) idsByContent.set(contentKey, randomUUID());

    const result = await sendRequest(apiClient, { ...content, id: idsByContent.get(contentKey) });
    idsByContent.clear();
    return result;
  }

  return useServerMutation({
    sendRequest: sendWithId,
    resources: [RESOURCES.messages],
    ...mutationOptions,
  });
}
