import type { authErrors as english } from '../../en/errors/auth';

export const authErrors: typeof english = {
  invalidCredentials: 'Ungültige Anmeldedaten',
  firstSignInOffline: 'Keine Verbindung – die erste Anmeldung braucht ein Netzwerk.',
  offlineSignInExpired:
    'Keine Verbindung – Ihre letzte Anmeldung mit Netzwerk auf diesem Telefon liegt über 30 Tage zurück. Stellen Sie eine Verbindung her und versuchen Sie es erneut.',
  tooManySignInAttempts: 'Zu viele Versuche. Versuchen Sie es in {{minutes}} Min. erneut.',
  offlineSignInLocked:
    'Zu viele Versuche ohne Netzwerk. Stellen Sie eine Verbindung her und melden Sie sich erneut an.',
  tokenNeedsNetwork:
    'Keine Verbindung – zum Hochladen ist eine Anmeldung mit Netzwerk nötig. Alles andere funktioniert weiter.',
  notSignedIn: 'Melden Sie sich an, um fortzufahren.',
  signInRequired: 'Zum Hochladen erneut anmelden',
  secureStoreUnavailable:
    'Der sichere Speicher des Telefons ist nicht verfügbar. Entsperren Sie das Telefon und versuchen Sie es erneut.',
};
