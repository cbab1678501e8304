import type { settingsErrors as english } from '../../en/errors/settings';

export const settingsErrors: typeof english = {
  limitNotNumber: 'Geben Sie eine Zahl ein.',
  limitRange: 'Geben Sie einen Wert von {{min}} bis {{max}} ein.',
  limitPrecision: 'Zu viele Nachkommastellen. Erlaubt: {{fractionDigits}}.',
  limitOrder: 'Die Untergrenze muss unter der Obergrenze liegen.',
  titleTooLong: 'Kürzen Sie den Titel auf {{maxLength}} Zeichen.',
  titleCharacter:
    'Der Bericht kann „{{character}}“ nicht drucken. Entfernen oder ersetzen Sie das Zeichen.',
  logoUnreadable: 'Dieses Bild konnte nicht gelesen werden. Wählen Sie ein anderes.',
  settingsNotSaved:
    'Die Änderung wurde nicht gespeichert. Geben Sie Speicher frei und versuchen Sie es erneut.',
};
