import type { uploads as english } from '../en/uploads';

export const uploads: typeof english = {
  title: 'Uploads',
  state: {
    Pending: 'Wartet',
    Uploading: 'Wird hochgeladen',
    Uploaded: 'Hochgeladen',
    Failed: 'Fehler',
    Missing: 'Noch nicht empfangen',
  },
  banner: {
    offline: 'Offline',
    offlineWaiting_one: 'Offline · {{count}} Datei wartet',
    offlineWaiting_other: 'Offline · {{count}} Dateien warten',
    waiting_one: '{{count}} Datei wartet auf den Upload',
    waiting_other: '{{count}} Dateien warten auf den Upload',
    failed_one: '{{count}} Upload fehlgeschlagen',
    failed_other: '{{count}} Uploads fehlgeschlagen',
  },
  failedGroup: 'Fehlgeschlagen',
  pendingGroup: 'Ausstehend',
  attempts: '{{attempts}} von {{maxAttempts}} Versuchen',
  progress: 'Wird hochgeladen · {{percent}} %',
  retryIn: 'Neuer Versuch in {{minutes}} Min.',
  waitingFor: { offline: 'Wartet auf ein Netz', signInRequired: 'Wartet auf die Anmeldung' },
  retry: 'Wiederholen',
  retryFile: '{{name}} wiederholen',
  retryAll: 'Alle wiederholen',
  offlineMessage: 'Alles bleibt auf diesem Telefon und wird hochgeladen, sobald ein Netz da ist.',
  unsentRecords_one:
    '{{count}} Eintrag zu Loggern, Auslesungen oder im Protokoll wartet. Er wird automatisch gesendet.',
  unsentRecords_other:
    '{{count}} Einträge zu Loggern, Auslesungen oder im Protokoll warten. Sie werden automatisch gesendet.',
  emptyTitle: 'Alle Dateien sind hochgeladen',
  emptyMessage: 'Nach dem Auslesen gehen CSV und PDF von selbst an den Server.',
};
