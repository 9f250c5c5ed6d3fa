import { formatCount } from '../utils/text';

export const peopleStrings = {
  title: 'People',
  search: 'Name, username or email',
  addPerson: 'Add person',
  editPerson: 'Edit person',
  person: 'Person',
  importRoster: 'Import roster',
  emptyTitle: 'No one here yet',
  emptyMessage: 'Add people one by one, or import your roster.',
  onlyMemberTitle: 'It’s just you so far',
  active: 'Active',
  notSetUp: 'Not set up',
  deactivated: 'Deactivated',
  invited: 'Invited',
  passwordReset: 'Password reset',
  needsCode: 'Needs a new code',

  name: 'Full name',
  nameRequired: 'Enter their name',
  username: 'Username',
  usernameHint: 'What they type to sign in',
  usernameRequired: 'Enter a username',
  email: 'Email',
  optionalEmail: 'Email (optional)',
  emailHint: 'For their setup code and reminders',
  noEmail: 'None on file',
  roles: 'Roles',
  rolesRequired: 'Choose at least one role',
  adminHint: 'Administrators manage the program and read everyone’s records.',
  pgyLevel: 'PGY level',
  pgyLevelRequired: 'Choose their PGY level',
  lockedTitle: 'Username and email are locked',
  lockedMessage: 'Once an account is set up, only its owner can change the email, in Settings.',
  saved: 'Changes saved',
  resignTitle: 'Give up your administrator role?',
  resignMessage: 'The Admin tab goes away at once. Only another administrator can give it back.',
  resign: 'Give up role',

  records: 'Records',
  summary: 'Training summary',
  summaryHint: 'Everything for the semi-annual review',
  milestones: 'Milestones',
  competencyReport: 'Competency report',
  logs: 'Logs',
  portfolio: 'Portfolio',

  account: 'Account',
  inviteAgain: 'Invite again',
  inviteHint: 'Creates a new setup code',
  inviteTitle: 'Create a new setup code?',
  inviteMessage: 'Any earlier code stops working.',
  resetPassword: 'Reset password',
  resetHint: 'Signs them out everywhere',
  resetMessage: 'They’ll be signed out everywhere, and will need a setup code to get back in.',
  deactivate: 'Deactivate',
  deactivateHint: 'Blocks sign-in and keeps their records',
  deactivateMessage:
    'They’ll be signed out at once. Their records are kept, and you can reactivate them later.',
  reactivateHint: 'Lets them sign in again',
  reactivate: 'Reactivate',

  formatResetTitle: (name) => `Reset the password of ${name}?`,
  formatDeactivateTitle: (name) => `Deactivate ${name}?`,
  formatActivityChange: ({ displayName, isActive }) =>
    `${displayName} ${isActive ? 'reactivated' : 'deactivated'}`,
  formatCodeExpiry: (date) => `Their current code works until ${date}`,
};

export const setupCodeStrings = {
  title: 'Setup code',
  institutionCode: 'Institution code',
  lifetime: 'Works once, for 7 days',
  share: 'Share code',
  mailedMessage: 'It tells them how to choose a password.',
  notMailedTitle: 'Pass this code on yourself',
  notMailedMessage: 'It wasn’t emailed, and you won’t see it again after you leave.',

  formatMailedTitle: (email) => `On its way to ${email}`,
  formatInstructions: ({ username, institutionCode, setupCode }) =>
    [
      'Open the Precepta app, tap “I have a setup code” and enter:',
      `Institution code: ${institutionCode}`,
      `Username: ${username}`,
      `Setup code: ${setupCode}`,
      'The code works once, for 7 days.',
    ].join('\n'),
};

export const academicYearStrings = {
  title: 'Advance year',
  introduction: 'Choose what happens to each trainee. Nothing changes until you confirm.',
  graduatingClass: 'Graduating class',
  noGraduatingClass: 'None',
  noLevel: 'No PGY level',
  newAccount: 'New',
  actions: { advance: 'Advance', hold: 'Hold', graduate: 'Graduate' },
  deactivation: 'Account will be deactivated',
  noChange: 'No change',
  review: 'Review and advance',
  confirmTitle: 'Start the new academic year?',
  advanced: 'The new academic year has started',
  emptyTitle: 'No trainees yet',
  emptyMessage: 'Once you have trainees, move them all up a level here each summer.',
  recentAdvanceMessage: 'Advancing again moves trainees up a second time.',

  formatLastAdvance: (date) => `The year was already advanced on ${date}`,
  formatAdvance: (level) => `PGY-${level} → PGY-${level + 1}`,
  formatHold: (level) => `Stays PGY-${level}`,
  formatKeptRoles: (roles) => `Stays on as ${roles}`,
  formatActionLabel: (action, name) => `${action} ${name}`,
  formatCounts: ({ advance, hold, graduate }) =>
    `${advance} advancing · ${hold} on hold · ${graduate} graduating`,
  formatConfirmation: ({ advance, hold, graduate }) =>
    `${formatCount(advance, 'trainee')} will move up a level, ${hold} will stay and ${graduate} will graduate. This takes effect now.`,
};

export const changeEmailStrings = {
  title: 'Change email',
  currentEmail: 'Current email',
  newEmail: 'New email',
  emailHint: 'Password reset codes and reminders go here. Only you can change it.',
  emailRequired: 'Enter your email address',
  changed: 'Email changed',
};

export const checklistStrings = {
  title: 'Set up your program',
  people: 'Add your people',
  peopleHint: 'From a roster, or one by one',
  procedureTypes: 'List procedure types',
  procedureTypesHint: 'With their required counts',
  subcompetencies: 'Enter subcompetencies',
  subcompetenciesHint: 'The milestones of your specialty',
  forms: 'Build an evaluation form',
  formsHint: 'Then you can assign evaluations',
  schedule: 'Add the schedule',
  scheduleHint: 'Rotations, clinics and call',

  formatProgress: (doneCount, stepCount) => `${doneCount} of ${stepCount} done`,
};
