import type { storageErrors as english } from '../../en/errors/storage';

export const storageErrors: typeof english = {
  storageFull: 'Benötigter freier Speicher: {{megabytes}} MB.',
  fileWriteFailed:
    'Die Datei konnte auf diesem Telefon nicht gespeichert werden. Versuchen Sie es erneut.',
  readingsCorrupt:
    'Einige auf diesem Telefon gespeicherte Messwerte sind beschädigt. Lesen Sie den Logger erneut aus.',
  csvMismatch:
    'Die CSV-Datei ist beschädigt und ließ sich nicht wiederherstellen. Lesen Sie den Logger erneut aus.',
  pdfBuildFailed:
    'Der PDF-Bericht konnte nicht erstellt werden. Die CSV-Datei ist gespeichert. Versuchen Sie es erneut.',
  fileOpenFailed: 'Die Datei konnte nicht geöffnet oder geteilt werden. Versuchen Sie es erneut.',
};
