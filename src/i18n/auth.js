export const authStrings = {
  tagline: 'Evaluations, logs and schedules\nfor clinical training',
  signIn: 'Sign in',
  institutionCode: 'Institution code',
  institutionCodeRequired: 'Enter your institution code',
  username: 'Username',
  usernameRequired: 'Enter your username',
  password: 'Password',
  passwordRequired: 'Enter your password',
  rememberMe: 'Remember me',
  forgotPassword: 'Forgot password?',
  haveSetupCode: 'I have a setup code',
  needsConnection: 'Signing in needs a connection',
  sessionEndedTitle: 'Please sign in again',
  sessionEndedMessage: 'Your drafts and unsent logs are safe on this phone.',

  setupTitle: 'Set your password',
  setupIntroduction: 'Enter the setup code from your email or your program coordinator.',
  setupCode: 'Setup code',
  setupCodeRequired: 'Enter your setup code',
  newPassword: 'New password',
  newPasswordHint: 'At least 10 characters. A few words work well.',
  newPasswordLength: 'Use 10 to 128 characters',
  setPassword: 'Set password and sign in',

  forgotTitle: 'Forgot password',
  forgotIntroduction:
    'We’ll email you a setup code. Your current password works until you choose a new one.',
  sendCode: 'Email me a code',
  codeSentTitle: 'Check your email',
  codeSentMessage:
    'If this account has an email address, a setup code is on its way. If nothing arrives, your program coordinator can give you one.',
  noMailTitle: 'Ask your coordinator',
  noMailMessage:
    'Precepta doesn’t send email at your institution. Your program coordinator can give you a setup code.',
  enterCode: 'Enter setup code',
};
