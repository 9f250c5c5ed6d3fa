import { noop } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';

import { useFeedback } from '../../../hooks/useFeedback';
import { useServices } from '../../../hooks/useServices';
import { useSession } from '../../../hooks/useSession';
import { StorageError } from '../../../services/errors';
import { createAnswerStore } from '../../../store/answerStore';
import { ensureDraftLoaded, getDraftStorageKey } from '../quizDraft';

/**
 * Holds the answers to an attempt, and keeps them on the phone until `isSubmitted`. `answerStore`
 * is undefined while the stored ones load; after a prefetch or a visit they are there at once.
 */
export function useQuizDraft(attemptId, isSubmitted) {
  const { adapters, queryClient } = useServices();
  const { keyValueStore, crashReporter } = adapters;
  const { showError } = useFeedback();
  const storageKey = getDraftStorageKey(useSession().user.id, attemptId);
  const [answerStore, setAnswerStore] = useState(() => {
    const answers = queryClient.getQueryData([storageKey]);
    return answers && createAnswerStore(answers);
  });

  useEffect(() => {
    ensureDraftLoaded({ adapters, queryClient }, storageKey).then(
      (answers) => setAnswerStore((store) => store ?? createAnswerStore(answers)),
      noop,
    );
  }, [adapters, queryClient, storageKey]);

  useEffect(() => {
    if (isSubmitted)
      keyValueStore.removeItem(storageKey).catch((error) => crashReporter.recordError(error));
  }, [crashReporter, isSubmitted, keyValueStore, storageKey]);

  const saveDraft = useCallback(() => {
    const answers = answerStore.getState();
    queryClient.setQueryData([storageKey], answers);
    keyValueStore
      .setItem(storageKey, JSON.stringify(answers))
      .catch((error) => showError(new StorageError(error)));
  }, [answerStore, keyValueStore, queryClient, showError, storageKey]);

  return { answerStore, saveDraft };
}
