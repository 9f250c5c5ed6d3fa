export const questionStrings = {
  yesNo: { yes: 'Yes', no: 'No' },
  namedLevels: { below_level_1: 'Below level 1', not_assessable: 'Not yet assessable' },
  scaleEnds: ['Lowest', 'Highest'],
  optional: 'Optional',
  textPlaceholder: 'Write your answer',
  missingAnswer: 'Answer this question to submit',
  noAnswer: 'Not answered',
  progressLabel: 'Questions answered',

  formatProgress: (answeredCount, questionCount) => `${answeredCount} of ${questionCount}`,
  formatLevel: (level) => `Level ${level}`,
  formatBetweenLevels: (level) => `Between levels ${Math.floor(level)} and ${Math.ceil(level)}`,
  formatScalePoint: (point, pointCount) => `${point} of ${pointCount}`,
  showLevels: 'Show level descriptions',
  hideLevels: 'Hide level descriptions',
};
