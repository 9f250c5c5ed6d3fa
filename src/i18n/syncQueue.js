export const syncQueueStrings = {
  title: 'Sync',
  failedSection: 'Needs your attention',
  waitingSection: 'Waiting to send',
  sendNow: 'Send now',
  emptyTitle: 'Everything is sent',
  emptyMessage: 'What you save without a signal waits here and is sent automatically.',
  resources: {
    evaluations: 'Evaluation',
    procedure_logs: 'Procedure',
    patient_logs: 'Patient log',
    duty_entries: 'Duty hours',
    leave_periods: 'Leave',
  },

  formatSavedAt: (time) => `saved ${time}`,
  formatDeletedAt: (time) => `deleted ${time}`,
};
