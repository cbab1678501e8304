export const auth = {
  title: 'Coldtrail',
  introduction: 'Sign in once.\nAfter that it works without a network.',
  renewalTitle: 'Sign in again to upload',
  renewalIntroduction:
    'Your work is saved on this phone. It is sent as soon as you have signed in with a network.',
  offlineTitle: 'No network',
  offlineMessage: 'You can still sign in if you have signed in on this phone in the last 30 days.',
  email: 'E-mail',
  emailInvalid: 'Enter your e-mail address.',
  password: 'Password',
  passwordMissing: 'Enter your password.',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  signIn: 'Sign in',
  notNow: 'Not now',
  help: 'Forgot your password? Your administrator can set a new one.',
};
