import { formatCount, formatPercentage } from '../utils/text';

export const quizStrings = {
  quiz: 'Quiz',
  instructions: 'You have one attempt. Your answers are kept on this phone until you submit.',
  submit: 'Submit',
  confirmTitle: 'Submit your answers?',
  confirmMessage: 'You can’t change them afterwards.',
  submissionNeedsConnection: 'Submitting needs a connection',
  cancelSubmission: 'Not yet',
  submitted: 'Quiz submitted',

  score: 'Score',
  readOnly: 'Submitted answers can’t be changed.',
  correct: 'Correct',
  incorrect: 'Incorrect',
  ownAnswer: 'Your answer',
  learnerAnswer: 'Their answer',
  correctAnswer: 'Correct answer',

  historyTitle: 'Quizzes',
  toTake: 'To take',
  historyEmptyTitle: 'No quizzes yet',
  historyEmptyMessage: 'Quizzes assigned to you will appear here, with your scores.',

  resultsTitle: 'Quiz assignments',
  resultsEmptyMessage: 'Write a quiz, assign it, and the results will appear here.',
  createQuiz: 'Write a quiz',
  archived: 'Archived',
  notAssigned: 'Not assigned yet',
  notSubmitted: 'Not submitted',
  views: { submitted: 'Scores', waiting: 'Waiting', questions: 'Questions' },
  emptyViews: {
    submitted: { title: 'No scores yet', message: 'Scores appear here as people submit the quiz.' },
    waiting: {
      title: 'Nobody is waiting',
      message: 'People who still have to take this quiz appear here.',
    },
  },
  meanScore: 'Average score',
  noAttempts: 'No answers yet',

  assignTitle: 'Assign a quiz',
  assignThis: 'Assign this quiz',
  quizRequired: 'Choose a quiz',
  learnersHint: 'Choose people one by one, or a whole role or year.',
  withdraw: 'Withdraw',
  withdrawTitle: 'Withdraw this quiz?',
  withdrawn: 'Quiz withdrawn',

  formatScore: (score) => (score === null ? '–' : formatPercentage(score)),
  formatCorrectCount: (correctCount, totalCount) => `${correctCount} of ${totalCount} correct`,
  formatMeanScore: (score) => `Average ${quizStrings.formatScore(score)}`,
  formatSubmittedAt: (time) => `Submitted ${time}`,
  formatSkipped: (count) =>
    `You left ${formatCount(count, 'question')} blank, and can’t change your answers afterwards.`,
  formatAssigned: (count) => `Quiz assigned to ${formatCount(count, 'person', 'people')}`,
  formatWithdrawLabel: (name) => `Withdraw from ${name}`,
  formatWithdrawMessage: (name) => `It will be removed from the tasks of ${name}.`,
};
