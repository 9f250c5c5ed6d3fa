import { formatCount } from '../utils/text';

export const feedbackStrings = {
  giveTitle: 'Give feedback',
  giveHint: 'On something you just saw',
  otherTrainee: 'Choose trainee',
  trainee: 'Trainee',
  traineeRequired: 'Choose a trainee first',
  observedOn: 'Date observed',
  chooseForm: 'Choose a form',
  noFormsTitle: 'No feedback forms yet',
  noFormsMessage: 'Ask the program’s coordinator to add one.',
  noFormsAdminMessage: 'A form appears here when its On demand switch is on.',
  openForms: 'Open forms',
  unsentStatuses: { draft: 'Draft', submitted: 'Waiting to send' },

  requestTitle: 'Request feedback',
  requestHint: 'Ask someone who saw you work',
  evaluator: 'From',
  evaluatorRequired: 'Choose who to ask',
  form: 'Form',
  formRequired: 'Choose a form',
  dueHint: 'They will be asked to answer within 14 days.',
  sendRequest: 'Send request',
  askSomeoneElse: 'Ask someone else',

  requestsTitle: 'Your requests',
  noneWaiting: 'All answered',
  requestStatuses: {
    waiting: 'Waiting',
    completed: 'Completed',
    declined: 'Declined',
    voided: 'Withdrawn',
  },
  requestsEmptyTitle: 'No requests yet',
  requestsEmptyMessage: 'Ask for feedback while the case is fresh, and follow the answer here.',

  anonymousTitle: 'Pooled to protect the authors',
  anonymousMessage: 'Answers are added three evaluators at a time, without names or dates.',
  anonymousEmptyTitle: 'No pooled feedback yet',
  anonymousEmptyMessage:
    'Anonymous feedback appears here once three different people have answered the same form.',

  formatGiveTo: (name) => `Give feedback to ${name}`,
  formatFormsFor: (topic) => `Choose a form for ${topic}`,
  formatRequestSent: (name) => `Request sent to ${name}`,
  formatWaitingCount: (count) => `${count} waiting for an answer`,
  formatEvaluationCount: (count) => formatCount(count, 'evaluation'),
  formatMean: (mean, max) => `${mean.toFixed(1)} of ${max}`,
  formatAnswerCount: (label, count) => `${label} (${count})`,
  formatRating: (point) => `Rated ${point}`,
};
