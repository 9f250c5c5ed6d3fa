/** By notification category: its look, and its field in the notification preferences. */
export const NOTIFICATION_CATEGORIES = {
  evaluations: { icon: 'create-outline', tone: 'accent', preferenceField: 'evaluations' },
  cme: { icon: 'ribbon-outline', tone: 'violet', preferenceField: 'cme' },
  procedures: { icon: 'medkit-outline', tone: 'warning', preferenceField: 'procedures' },
  patient_logs: { icon: 'pulse-outline', tone: 'warning', preferenceField: 'patientLogs' },
  messages: { icon: 'mail-outline', tone: 'info', preferenceField: 'messages' },
  pd_inbox: { icon: 'file-tray-outline', tone: 'violet', preferenceField: 'pdInbox' },
  learning: { icon: 'book-outline', tone: 'success', preferenceField: 'learning' },
};
