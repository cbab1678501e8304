import type { extraction as english } from '../en/extraction';

export const extraction: typeof english = {
  title: 'Auslesen',
  unknownLogger: 'Unbekannter Logger',
  backToDevices: 'Zurück zu den Geräten',
  phases: {
    transferring: 'Verbunden',
    reconnecting: 'Verbindet erneut',
    savingCsv: 'Übertragung abgeschlossen',
    buildingPdf: 'Übertragung abgeschlossen',
  },
  waitingForCount: 'Warten auf den Logger',
  readingCount_one: '{{received}} von {{expected}} Messwert',
  readingCount_other: '{{received}} von {{expected}} Messwerten',
  progressLabel: 'Empfangene Messwerte',
  rate: 'Werte/s',
  timeLeft: 'Restzeit',
  battery: 'Batterie',
  steps: {
    connect: 'Verbinden',
    transfer: 'Messwerte übertragen',
    csv: 'CSV speichern',
    pdf: 'PDF-Bericht erstellen',
  },
  stepDetails: {
    searching: 'Halten Sie das Telefon neben den Logger',
    connecting: 'Identität des Loggers wird geprüft',
    transferring: 'Werden laufend gespeichert',
    reconnecting: 'Verbindung abgebrochen. Gehen Sie näher heran.',
    savingCsv: 'Messwerte werden geprüft und geschrieben',
    buildingPdf: '{{percent}} erledigt',
  },
  hints: {
    transferring:
      'Halten Sie das Telefon nahe am Logger. Bricht die Verbindung ab, geht die Übertragung an derselben Stelle weiter.',
    building: 'Alle Messwerte sind auf diesem Telefon. Sie können den Logger weglegen.',
    retryBuild:
      'Alle Messwerte sind auf diesem Telefon. Für einen neuen Versuch wird der Logger nicht gebraucht.',
  },
  memoryChanged: {
    title: 'Neu begonnen',
    message:
      'Der Speicher des Loggers hat sich seit dem letzten Versuch geändert. Die früheren Messwerte bleiben unter „Auslesungen“ erhalten.',
  },
  stop: {
    title: 'Übertragung beenden?',
    message:
      'Behalten Sie die bisher empfangenen Messwerte, um später fortzusetzen, oder verwerfen Sie sie. Auf dem Logger wird in keinem Fall etwas gelöscht.',
    discard: 'Messwerte verwerfen',
    keep: 'Anhalten und behalten',
    continue: 'Weiter übertragen',
  },
  failures: {
    connect: 'Keine Verbindung',
    transfer: 'Übertragung unterbrochen',
    build: 'Dateien nicht fertig',
    storage: 'Speicher ist voll',
  },
  readingsKept:
    'Diese Messwerte sind auf dem Telefon gespeichert. „Fortsetzen“ macht hier weiter. Ist der Logger verloren, speichern Sie sie als unvollständige CSV- und PDF-Datei.',
  resume: 'Fortsetzen',
  savePartialFiles: 'Teildaten speichern',
};
