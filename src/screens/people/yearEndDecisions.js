export const YEAR_END_ACTIONS = { advance: 'advance', hold: 'hold', graduate: 'graduate' };

/** A choice for one trainee overrides the graduating class, which overrides the suggestion. */
export function getYearEndAction(trainee, { graduatingLevel, actionsById }) {
  const isGraduating = graduatingLevel !== null && trainee.pgyLevel === graduatingLevel;
  const defaultAction = isGraduating ? YEAR_END_ACTIONS.graduate : trainee.suggestedAction;
  return actionsById[trainee.id] ?? defaultAction;
}

export function buildDecisions(trainees, choices) {
  return trainees.map((trainee) => ({
    userId: trainee.id,
    pgyLevel: trainee.pgyLevel,
    action: getYearEndAction(trainee, choices),
  }));
}

export function countDecisions(decisions) {
  const counts = { advance: 0, hold: 0, graduate: 0 };
  for (const { action } of decisions) counts[action] += 1;
  return counts;
}
