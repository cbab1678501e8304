export const authErrors = {
  invalidCredentials: 'Invalid credentials',
  firstSignInOffline: 'No connection – sign-in needs a network the first time.',
  offlineSignInExpired:
    'No connection – your last sign-in with a network on this phone was over 30 days ago. Connect and try again.',
  tooManySignInAttempts: 'Too many attempts. Try again in {{minutes}} min.',
  offlineSignInLocked: 'Too many attempts without a network. Connect and sign in again.',
  tokenNeedsNetwork:
    'No connection – uploading needs a sign-in with a network. Everything else keeps working.',
  notSignedIn: 'Sign in to continue.',
  signInRequired: 'Sign in again to upload',
  secureStoreUnavailable:
    'The phone’s secure storage is not available. Unlock the phone and try again.',
};
