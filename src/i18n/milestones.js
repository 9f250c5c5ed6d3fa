import { formatCount } from '../utils/text';

export const milestoneStrings = {
  title: 'Milestones',
  byCompetency: 'By competency',
  trend: 'Trend',
  byPeriod: 'By review period',
  levels: 'What the levels mean',
  you: 'You',
  self: 'Self',
  faculty: 'Faculty',
  missingLevel: '–',
  notRated: 'not rated',
  showFigures: 'Show figures',
  hideFigures: 'Hide figures',
  noTraineesTitle: 'No trainees yet',
  noTraineesMessage: 'Add trainees under People, and their milestones will appear here.',
  startSelfAssessment: 'Start self-assessment',
  continueSelfAssessment: 'Continue self-assessment',
  openSelfAssessment: 'Read this period’s self-assessment',
  emptyTitle: 'No milestones yet',
  emptyMessage: 'Ratings will appear here once the program has added its subcompetencies.',
  addSubcompetencies: 'Add subcompetencies',
  noRatingsTitle: 'No ratings yet',
  noRatingsMessage:
    'The chart appears once a self-assessment or a faculty evaluation is submitted.',
  anonymousTitle: 'Includes anonymous ratings',
  unavailableTitle: 'No longer in use',
  unavailableMessage: 'The program has archived this subcompetency.',

  formatAnonymousMessage: (name) => `${name} sees these figures without them.`,
  formatRatingCount: (count) =>
    count === 0 ? 'No faculty ratings' : formatCount(count, 'faculty rating'),
  formatBelowLevel1Count: (count) => `${count} below level 1`,
  formatCompetency: ({ name, abbreviation }) => `${name} (${abbreviation})`,
};

export const subcompetencyStrings = {
  title: 'Subcompetencies',
  add: 'Add',
  addTitle: 'New subcompetency',
  editTitle: 'Edit subcompetency',
  importFile: 'Import from a spreadsheet',
  emptyTitle: 'No subcompetencies yet',
  emptyMessage:
    'Add the skills that your program rates from level 1 to 5. Self-assessments and milestone charts use them.',
  addFirst: 'Add a subcompetency',
  archivedSection: 'Archived',
  noDescriptions: 'no level descriptions',

  code: 'Code',
  codePlaceholder: 'For example, PC1',
  codeRequired: 'Enter a code',
  name: 'Title',
  nameRequired: 'Enter a title',
  competency: 'Competency',
  competencyHint: 'The chart groups subcompetencies by this.',
  competencyRequired: 'Enter a competency',
  levelDescriptions: 'Level descriptions',
  levelDescriptionsHint: 'Optional. Raters see them while they choose a level.',
  isArchived: 'Archived',
  isArchivedHint: 'Left out of new self-assessments. Past ratings are kept.',
  saved: 'Subcompetency saved',
};
