import { useCallback, useEffect, useRef, useState } from 'react';

import { useFeedback } from '../../../hooks/useFeedback';
import { useServices } from '../../../hooks/useServices';
import { useSession } from '../../../hooks/useSession';
import { StorageError } from '../../../services/errors';
import { STORAGE_AREAS, getUserStorageKey } from '../../../utils/storageKeys';

/**
 * Holds the answers to an attempt, and keeps them on the phone until `isSubmitted`. `answers` is
 * null while the stored ones load. `setAnswer` keeps one identity, for the memoized question cards.
 */
export function useQuizDraft(attemptId, isSubmitted) {
  const { keyValueStore, crashReporter } = useServices().adapters;
  const { showError } = useFeedback();
  const storageKey = getUserStorageKey(
    STORAGE_AREAS.draft,
    useSession().user.id,
    `quiz:${attemptId}`,
  );
  const [answers, setAnswers] = useState(null);
  const latestAnswersRef = useRef(null);

  useEffect(() => {
    keyValueStore
      .getItem(storageKey)
      .then(JSON.parse)
      .catch((error) => {
        crashReporter.recordError(error);
      })
      .then((storedAnswers) => {
        latestAnswersRef.current = storedAnswers ?? {};
        setAnswers(latestAnswersRef.current);
      });
  }, [crashReporter, keyValueStore, storageKey]);

  useEffect(() => {
    if (isSubmitted)
      keyValueStore.removeItem(storageKey).catch((error) => crashReporter.recordError(error));
  }, [crashReporter, isSubmitted, keyValueStore, storageKey]);

  const setAnswer = useCallback(
    (questionId, answer) => {
      latestAnswersRef.current = { ...latestAnswersRef.current, [questionId]: answer };
      setAnswers(latestAnswersRef.current);
      keyValueStore
        .setItem(storageKey, JSON.stringify(latestAnswersRef.current))
        .catch((error) => showError(new StorageError(error)));
    },
    [keyValueStore, showError, storageKey],
  );

  return { answers, setAnswer };
}
