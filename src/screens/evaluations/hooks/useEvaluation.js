import { RESOURCES } from '../../../constants/resources';
import { useQueuedRecord, useSyncedRecord } from '../../../hooks/useSyncedRecords';

/**
 * Returns the `evaluation` with its queued changes, and its `query`. An evaluation that starts on
 * this phone is `newEvaluation` until its first save, and is not fetched until the server has it.
 */
export function useEvaluation({ id, newEvaluation }) {
  const queuedStartFields = useQueuedRecord(id)?.writes[0].preview?.startFields;
  const isStartedLocally = Boolean(newEvaluation ?? queuedStartFields);

  const { query, record } = useSyncedRecord(RESOURCES.evaluations, id, {
    refetchOnMount: 'always',
    enabled: ({ state }) => !isStartedLocally || Boolean(state.data),
  });
  return { query, evaluation: record ?? newEvaluation };
}
