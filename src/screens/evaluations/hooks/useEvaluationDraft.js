import { useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';

import { RESOURCES } from '../../../constants/resources';
import { useFeedback } from '../../../hooks/useFeedback';
import { useServices } from '../../../hooks/useServices';

const AUTOSAVE_SEND_DELAY_MS = 10_000;

function getUneditedDraft(evaluation) {
  return { answers: evaluation.answers, baseRevision: evaluation.revision };
}

function buildChange(evaluation, { answers, baseRevision }, statusFields) {
  // The preview holds the questions, so a queued draft opens even when the cache is gone.
  const {
    answers: _answers,
    syncState: _syncState,
    syncFailure: _syncFailure,
    ...preview
  } = evaluation;
  return {
    resource: RESOURCES.evaluations,
    id: evaluation.id,
    baseRevision,
    payload: { answers, ...statusFields, ...evaluation.startFields },
    preview,
  };
}

/**
 * Holds the answers of an open form and autosaves each change. Until the first change it follows
 * `evaluation`. From then on it keeps that revision, so another device's save is a conflict.
 */
export function useEvaluationDraft(evaluation) {
  const { syncQueue } = useServices();
  const { showError } = useFeedback();
  const [editedDraft, setEditedDraft] = useState(null);
  const draft = editedDraft ?? getUneditedDraft(evaluation);

  // Lets `setAnswer` keep one identity, which the memoized question cards depend on.
  const latestRef = useRef(null);
  useLayoutEffect(() => {
    latestRef.current = { evaluation, draft };
  });

  const setAnswer = useCallback(
    (questionId, answer) => {
      const latest = latestRef.current;
      latest.draft = {
        ...latest.draft,
        answers: { ...latest.draft.answers, [questionId]: answer },
      };
      setEditedDraft(latest.draft);

      const change = buildChange(latest.evaluation, latest.draft, { status: 'draft' });
      syncQueue.saveRecord({ ...change, sendDelayMs: AUTOSAVE_SEND_DELAY_MS }).catch(showError);
    },
    [showError, syncQueue],
  );

  // Leaving the form sends an autosave that is still waiting for its delay.
  useEffect(() => () => syncQueue.retryAll(), [syncQueue]);

  return {
    answers: draft.answers,
    setAnswer,
    saveAnswers: (status) => syncQueue.saveRecord(buildChange(evaluation, draft, { status })),
    declineEvaluation: (declineReason) =>
      syncQueue.saveRecord(buildChange(evaluation, draft, { status: 'declined', declineReason })),
    deleteDraft: () => syncQueue.deleteRecord(buildChange(evaluation, draft)),
    resetDraft: () => setEditedDraft(null),
  };
}
