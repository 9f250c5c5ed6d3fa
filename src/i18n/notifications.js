import { formatCount } from '../utils/text';

export const notificationStrings = {
  title: 'Notifications',
  markAllRead: 'Mark all as read',
  unread: 'New',
  emptyTitle: 'Nothing new',
  emptyMessage: 'Assignments, verified logs, reminders and messages appear here.',
  itemUnavailable: 'This item is no longer available',
  systemChannelName: 'Tasks and messages',

  settingsTitle: 'Notification settings',
  settingsIntroduction: 'Choose what you hear about, on this phone and in the daily email.',
  settingsNote: 'Your tasks and messages stay on Home whatever you turn off.',
  categories: {
    evaluations: { label: 'Evaluations', hint: 'Assigned, due, returned or ready to sign' },
    cme: { label: 'CME', hint: 'Conference evaluations for credit' },
    procedures: { label: 'Procedures', hint: 'To verify, verified or rejected' },
    patient_logs: { label: 'Patient logs', hint: 'To verify, verified or rejected' },
    messages: { label: 'Messages', hint: 'New messages and replies' },
    pd_inbox: { label: 'PD inbox', hint: 'For administrators: completed evaluations, violations' },
    learning: { label: 'Learning', hint: 'Assignments and quizzes' },
  },
  permissionTitle: 'Notifications are off on this phone',
  permissionMessage:
    'Allow them to get an alert when something needs you. Until then, find them under the bell on Home.',
  openSettings: 'Open settings',

  formatUnreadCount: (count) => `${count} unread`,
  formatButtonLabel: (count) => (count > 0 ? `Notifications, ${count} unread` : 'Notifications'),
};

export const reminderStrings = {
  remind: 'Remind',
  send: 'Send reminder',
  confirm: 'Send',
  explanation:
    'Each person gets one notification about their outstanding work, and an email if we can reach them.',
  audience: 'Who to remind',
  audiences: {
    outstanding: 'Everyone with work outstanding',
    overdue: 'Only those who are overdue',
  },
  nobodyTitle: 'Nobody to remind',
  nobodyMessages: { outstanding: 'Nothing is outstanding.', overdue: 'Nothing is overdue.' },
  allSkippedMessage: 'They were reminded in the last few hours, or have these notifications off.',

  formatSent: (count) => `Reminder sent to ${formatCount(count, 'person', 'people')}`,
  formatSkipped: (count) => `${count} already reminded or opted out`,
};
