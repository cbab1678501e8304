import type { history as english } from '../en/history';

export const history: typeof english = {
  title: 'Upload-Verlauf',
  live: 'Live',
  searchPlaceholder: 'Sendung, MAC oder E-Mail',
  scope: { label: 'Teams', mine: 'Mein Team', all: 'Alle Teams' },
  extracted_one: '{{extracted}} von {{count}} Logger ausgelesen',
  extracted_other: '{{extracted}} von {{count}} Loggern ausgelesen',
  missingFiles_one: '{{count}} Datei fehlt',
  missingFiles_other: '{{count}} Dateien fehlen',
  moreSessions_one: '{{count}} weitere Auslesung',
  moreSessions_other: '{{count}} weitere Auslesungen',
  showOlder: 'Ältere Sendungen anzeigen',
  partial: 'Teilweise ausgelesen',
  unassigned: {
    title: 'Noch ohne Sendung',
    sender: 'Gesendet von {{email}}',
    footnote:
      'Diese Dateien werden ihrer Sendung zugeordnet, sobald das Telefon die Angaben zur Auslesung sendet.',
  },
  empty: {
    title: 'Noch keine Uploads',
    operator: 'Ihre Auslesungen erscheinen hier, sobald sie den Server erreichen.',
    mine: 'Die Auslesungen Ihres Teams erscheinen hier, sobald sie den Server erreichen.',
    all: 'Auslesungen erscheinen hier, sobald sie den Server erreichen.',
  },
  noMatch: {
    title: 'Kein Treffer',
    message: 'Keine Sendung, MAC oder E-Mail-Adresse enthält „{{search}}“.',
    clear: 'Alle anzeigen',
  },
  problem: {
    offline: 'Offline',
    offlineMessage: 'Diese Seite kommt vom Server. Sie wird geladen, sobald ein Netz da ist.',
    signIn: 'Erneut anmelden',
    signInMessage: 'Ihre Anmeldung ist abgelaufen.',
    failed: 'Laden fehlgeschlagen',
    notUpdated: 'Nicht aktuell',
    asOf: 'Stand: {{time}}.',
  },
  mailOff: {
    title: 'Alarm-E-Mails sind aus',
    message: 'Auf dem Server ist kein Mailversand eingerichtet. Fragen Sie Ihre Administration.',
  },
  flags: {
    shipmentMismatch: {
      title: 'Andere Sendung',
      message: 'Der Logger wurde für {{shipmentId}} registriert.',
    },
    limitsMismatch: {
      title: 'Andere Grenzwerte',
      message: 'Der Logger wurde mit anderen Grenzwerten registriert: {{limits}}.',
    },
    leadingGap: {
      title: 'Transportbeginn fehlt',
      message: 'Der erste Messwert liegt deutlich nach der Registrierung.',
    },
    unknownUser: {
      title: 'Unbekannte Person',
      message:
        'Der Server kennt die Person nicht, die ausgelesen hat, und zeigt stattdessen, wer gesendet hat.',
    },
    fileHashMismatch: {
      title: 'Datei weicht ab',
      message: 'Eine gespeicherte Datei ist nicht die, die das Telefon verzeichnet hat.',
    },
    rowCountMismatch: {
      title: 'Zeilenzahl weicht ab',
      message: 'Die CSV hat nicht für jeden Messwert eine Zeile.',
    },
    fileDamaged: {
      title: 'Datei beschädigt',
      message: 'Eine Datei ist auf dem Server beschädigt. Das Telefon sendet sie erneut.',
    },
  },
  shipment: {
    sessions: 'Auslesungen',
    notExtracted: 'Noch nicht ausgelesen',
    registered: 'Registriert {{time}} von {{email}}',
  },
  session: {
    title: 'Auslesung',
    missingFile: 'Das Telefon, das den Logger ausgelesen hat, muss sie noch senden.',
    flaggedEvents_one: '{{count}} Ereignis hat die Prüfung des Servers nicht bestanden',
    flaggedEvents_other: '{{count}} Ereignisse haben die Prüfung des Servers nicht bestanden',
    flaggedEventsMessage:
      'Das Protokoll des Telefons wurde verändert oder aus einer Sicherung wiederhergestellt.',
  },
};
