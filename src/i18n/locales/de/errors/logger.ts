import type { loggerErrors as english } from '../../en/errors/logger';

export const loggerErrors: typeof english = {
  operationCancelled: 'Abgebrochen.',
  bluetoothUnavailable:
    'Bluetooth ist nicht verfügbar. Schalten Sie es ein und versuchen Sie es erneut.',
  bluetoothScanFailed:
    'Das Telefon konnte nicht nach Loggern suchen. Versuchen Sie es in 30 Sekunden erneut.',
  loggerNotFound:
    'Der Logger wurde nicht gefunden. Halten Sie das Telefon daneben und versuchen Sie es erneut.',
  loggerDisconnected:
    'Die Verbindung zum Logger ist abgebrochen. Gehen Sie näher heran und versuchen Sie es erneut.',
  loggerTimeout:
    'Der Logger antwortet nicht mehr. Gehen Sie näher heran und versuchen Sie es erneut.',
  loggerMalformedReply:
    'Der Logger hat unlesbare Daten gesendet. Gehen Sie näher heran und versuchen Sie es erneut.',
  loggerRejectedCommand:
    'Der Logger hat den Befehl abgelehnt (Code {{cause}}). Versuchen Sie es erneut.',
  loggerPasswordWrong: 'Der Logger hat das Passwort nicht angenommen.',
  loggerMacMismatch:
    'Ein anderes Gerät hat geantwortet. Prüfen Sie die MAC-Adresse auf dem Etikett des Loggers.',
  notALogger: 'Dieses Gerät ist kein Temperatur- und Feuchtelogger. Prüfen Sie das Etikett.',
  loggerEraseFailed: 'Der Logger enthält nach dem Löschen noch Messwerte. Versuchen Sie es erneut.',
  loggerSettingsMismatch:
    'Der Logger hat das Intervall nicht übernommen. Versuchen Sie es erneut oder nehmen Sie einen anderen Logger.',
  loggerRecordCountInvalid:
    'Der Logger meldet eine unmögliche Zahl von Messwerten. Versuchen Sie es erneut und sondern Sie ihn aus, falls sich das wiederholt.',
  loggerMemoryChanged:
    'Der Speicher des Loggers wurde während dieses Auslesens gelöscht oder überschrieben. Die zuvor empfangenen Messwerte bleiben erhalten.',
  transferStalled:
    'Zwei Minuten lang kamen keine Messwerte an. Gehen Sie näher heran und versuchen Sie es erneut.',
  transferStopped: 'Die Übertragung wurde angehalten, bevor alle Messwerte angekommen waren.',
  transferInterrupted: 'Die App wurde während der Übertragung geschlossen.',
};
