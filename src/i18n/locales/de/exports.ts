import type { exports as english } from '../en/exports';

export const exports: typeof english = {
  location: {
    ios: 'In der App „Dateien“ unter {{path}}',
    android: 'Auf diesem Telefon in {{path}}',
    privateOnly: 'In Coldtrail gespeichert. Noch nicht in einen Ordner kopiert.',
  },
  notice: {
    notSelectedTitle: 'Ordner für Ihre Dateien wählen',
    notSelectedText:
      'Coldtrail kopiert dann jede CSV- und PDF-Datei von selbst dorthin, nach Sendung sortiert. „Dokumente“ eignet sich gut.',
    revokedTitle: 'Ihr Ordner ist nicht mehr verfügbar',
    revokedText:
      'Er wurde gelöscht, oder der Zugriff wurde entzogen. Ihre Dateien bleiben in Coldtrail erhalten.',
    failedTitle: 'Kopieren nicht abgeschlossen',
    failedText:
      'Prüfen Sie den freien Speicher des Telefons. Ihre Dateien bleiben in Coldtrail erhalten.',
    waiting_one: '1 Datei muss noch kopiert werden.',
    waiting_other: '{{countText}} Dateien müssen noch kopiert werden.',
    choose: 'Ordner wählen',
  },
  row: {
    title: 'Ordner für CSV und PDF',
    filesApp: 'App „Dateien“ › {{name}}',
    notSelected: 'Noch nicht gewählt',
    revoked: 'Nicht mehr verfügbar. Wählen Sie ihn erneut.',
  },
};
