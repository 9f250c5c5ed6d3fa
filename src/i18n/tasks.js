import { formatCount } from '../utils/text';

export const taskStrings = {
  title: 'Tasks',
  statuses: { open: 'To do', completed: 'Completed' },
  sections: {
    overdue: 'Overdue',
    thisWeek: 'Next 7 days',
    later: 'Later',
    waiting: 'Your logs awaiting verification',
  },
  filters: {
    evaluation: 'Evaluations',
    signature: 'To sign',
    quiz: 'Quizzes',
    learning: 'Learning',
    procedure: 'Procedures',
    patient_log: 'Patient logs',
  },
  actions: {
    evaluation: 'Start',
    signature: 'Sign',
    quiz: 'Start',
    learning: 'Open',
    procedure: 'Verify',
    patient_log: 'Verify',
  },
  draft: 'Draft',
  returned: 'Returned',
  pending: 'Pending',
  waitingToSend: 'Waiting to send',
  notSent: 'Not sent',
  emptyTitle: 'You’re all caught up',
  emptyMessage: 'New evaluations, quizzes and assignments will appear here.',
  requestFeedback: 'Request feedback',
  giveFeedback: 'Give feedback',
  noCompletedTitle: 'Nothing completed yet',
  noCompletedMessage: 'Tasks that you finish will appear here.',

  formatSignatureTitle: (title) => `Sign: ${title}`,
  formatVerificationTitle: (title) => `Verify: ${title}`,
  formatQuestionCount: (count) => formatCount(count, 'question'),
};
