import type { auth as english } from '../en/auth';

export const auth: typeof english = {
  title: 'Coldtrail',
  introduction: 'Einmal anmelden.\nDanach geht es auch ohne Netzwerk.',
  renewalTitle: 'Zum Hochladen erneut anmelden',
  renewalIntroduction:
    'Ihre Arbeit ist auf diesem Telefon gespeichert. Sie wird gesendet, sobald Sie sich mit Netzwerk angemeldet haben.',
  offlineTitle: 'Kein Netzwerk',
  offlineMessage:
    'Sie können sich trotzdem anmelden, wenn Sie sich in den letzten 30 Tagen auf diesem Telefon angemeldet haben.',
  email: 'E-Mail',
  emailInvalid: 'Geben Sie Ihre E-Mail-Adresse ein.',
  password: 'Passwort',
  passwordMissing: 'Geben Sie Ihr Passwort ein.',
  showPassword: 'Passwort anzeigen',
  hidePassword: 'Passwort verbergen',
  signIn: 'Anmelden',
  notNow: 'Nicht jetzt',
  help: 'Passwort vergessen? Ihre Administration kann ein neues festlegen.',
};
