export function isUnfinished({ status }) {
  return ['assigned', 'draft', 'returned'].includes(status);
}

export function isCompleted({ status }) {
  return ['submitted', 'signed', 'acknowledged'].includes(status);
}

export function isAwaitingSignature({ status, requiresSubjectSignature }) {
  return status === 'submitted' && requiresSubjectSignature;
}

export function canBeAcknowledged(evaluation) {
  return ['submitted', 'signed'].includes(evaluation.status) && !isAwaitingSignature(evaluation);
}
