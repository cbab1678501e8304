import type { uploadErrors as english } from '../../en/errors/upload';

export const uploadErrors: typeof english = {
  transferTimeout: 'Keine Antwort in 30 s.',
  uploadConflict:
    'Auf dem Server liegt eine andere Datei zu dieser Auslesung. Informieren Sie Ihre Teamleitung.',
  downloadFailed:
    'Die Datei konnte nicht geladen werden. Prüfen Sie die Verbindung und versuchen Sie es erneut.',
};
