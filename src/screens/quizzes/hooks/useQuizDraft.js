import { noop } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';

import { useFeedback } from '../../../hooks/useFeedback';
import { useServices } from '../../../hooks/useServices';
import { useSession } from '../../../hooks/useSession';
import { StorageError } from '../../../services/errors';
import { ensureDraftLoaded, getDraftStorageKey } from '../quizDraft';

/**
 * Holds the answers to an attempt, and keeps them on the phone until `isSubmitted`. `answers` is
 * undefined while the stored ones load; after a prefetch or a visit they are there at once.
 * `setAnswer` keeps one identity, for the memoized question cards.
 */
export function useQuizDraft(attemptId, isSubmitted) {
  const { adapters, queryClient } = useServices();
  const { keyValueStore, crashReporter } = adapters;
  const { showError } = useFeedback();
  const storageKey = getDraftStorageKey(useSession().user.id, attemptId);
  const [answers, setAnswers] = useState(() => queryClient.getQueryData([storageKey]));

  useEffect(() => {
    ensureDraftLoaded({ adapters, queryClient }, storageKey).then(setAnswers, noop);
  }, [adapters, queryClient, storageKey]);

  useEffect(() => {
    if (isSubmitted)
      keyValueStore.removeItem(storageKey).catch((error) => crashReporter.recordError(error));
  }, [crashReporter, isSubmitted, keyValueStore, storageKey]);

  const setAnswer = useCallback(
    (questionId, answer) => {
      const newAnswers = { ...queryClient.getQueryData([storageKey]), [questionId]: answer };
      queryClient.setQueryData([storageKey], newAnswers);
      setAnswers(newAnswers);
      keyValueStore
        .setItem(storageKey, JSON.stringify(newAnswers))
        .catch((error) => showError(new StorageError(error)));
    },
    [keyValueStore, queryClient, showError, storageKey],
  );

  return { answers, setAnswer };
}
