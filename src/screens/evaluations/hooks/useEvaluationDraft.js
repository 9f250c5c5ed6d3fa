import { useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';

import { RESOURCES } from '../../../constants/resources';
import { useFeedback } from '../../../hooks/useFeedback';
import { useServices } from '../../../hooks/useServices';
import { createAnswerStore } from '../../../store/answerStore';

const AUTOSAVE_SEND_DELAY_MS = 10_000;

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
  const [answerStore] = useState(() => createAnswerStore(evaluation.answers));
  const editedRevisionRef = useRef(null);
  // Lets `autosaveDraft` keep one identity, which the memoized question cards depend on.
  const evaluationRef = useRef(evaluation);

  useLayoutEffect(() => {
    evaluationRef.current = evaluation;
    if (editedRevisionRef.current === null) answerStore.setState(evaluation.answers, true);
  }, [answerStore, evaluation]);

  const buildDraftChange = useCallback(
    (statusFields) => {
      const baseRevision = editedRevisionRef.current ?? evaluationRef.current.revision;
      const draft = { answers: answerStore.getState(), baseRevision };
      return buildChange(evaluationRef.current, draft, statusFields);
    },
    [answerStore],
  );

  const autosaveDraft = useCallback(() => {
    editedRevisionRef.current ??= evaluationRef.current.revision;
    const change = buildDraftChange({ status: 'draft' });
    syncQueue.saveRecord({ ...change, sendDelayMs: AUTOSAVE_SEND_DELAY_MS }).catch(showError);
  }, [buildDraftChange, showError, syncQueue]);

  // Leaving the form sends an autosave that is still waiting for its delay.
  useEffect(() => () => syncQueue.retryAll(), [syncQueue]);

  return {
    answerStore,
    autosaveDraft,
    saveAnswers: (status) => syncQueue.saveRecord(buildDraftChange({ status })),
    declineEvaluation: (declineReason) =>
      syncQueue.saveRecord(buildDraftChange({ status: 'declined', declineReason })),
    deleteDraft: () => syncQueue.deleteRecord(buildDraftChange()),
    resetDraft() {
      editedRevisionRef.current = null;
      answerStore.setState(evaluationRef.current.answers, true);
    },
  };
}
