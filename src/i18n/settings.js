import { formatCount } from '../utils/text';

export const settingsStrings = {
  title: 'Settings',
  appearance: 'Appearance',
  themes: { system: 'System', light: 'Light', dark: 'Dark' },
  account: 'Account',
  notifications: 'Notification settings',
  email: 'Email',
  noEmail: 'Not set',
  syncQueue: 'Sync',
  allSent: 'Everything is sent',
  changePassword: 'Change password',
  changePasswordNote: 'Your other devices will be signed out.',
  currentPassword: 'Current password',
  passwordChanged: 'Password changed',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage: 'Your saved sign-in and downloaded documents will be removed from this phone.',

  formatUnsentCount: (count) => `${formatCount(count, 'item')} not sent yet`,
  formatUnsentWarning: (count) =>
    `You have ${formatCount(count, 'unsent item')}. Unsent items stay on this phone, and are sent the next time you sign in here.`,
  formatUsername: (username) => `Signed in as ${username}`,
  formatVersion: (version) => `Precepta ${version}`,
};
