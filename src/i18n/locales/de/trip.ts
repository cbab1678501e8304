import type { trip as english } from '../en/trip';

export const trip: typeof english = {
  status: {
    outOfLimits: 'Grenzwerte verletzt',
    indeterminate: 'Daten unvollständig',
    boundaryExcursion: 'Grenzwerte nur am Anfang oder Ende verletzt',
    withinLimits: 'Grenzwerte eingehalten',
  },
  allWithinLimits: 'Alle Messwerte liegen innerhalb der Grenzwerte.',
  notFullyCovered:
    'Die Messwerte belegen nicht, dass die Grenzwerte während des gesamten Transports eingehalten wurden.',
  nothingToJudge: 'Ein Vergleich mit den Grenzwerten ist nicht möglich.',
  excursionTotal: {
    high_one: 'Einmal über {{limit}}, für {{duration}}.',
    high_other: '{{countText}}-mal über {{limit}}, insgesamt {{duration}}.',
    low_one: 'Einmal unter {{limit}}, für {{duration}}.',
    low_other: '{{countText}}-mal unter {{limit}}, insgesamt {{duration}}.',
  },
  excursion: {
    temperature: { high: 'Temperatur zu hoch', low: 'Temperatur zu niedrig' },
    humidity: { high: 'Feuchte zu hoch', low: 'Feuchte zu niedrig' },
  },
  clock: {
    exact: 'Keine',
    ahead: '{{duration}} vor',
    behind: '{{duration}} nach',
    notSet: 'Uhr nicht gestellt',
  },
  warning: {
    noReadings: 'Der Logger enthielt keine Messwerte.',
    partialTransfer: 'Nur {{received}} von {{expected}} Messwerten wurden empfangen.',
    missingValues: 'Wegen eines Sensorfehlers fehlen einzelne Werte.',
    loggingGap: 'Der Logger hat während eines Teils des Transports nichts aufgezeichnet.',
    estimatedTimes:
      'Die Uhr des Loggers war nicht gestellt oder wurde verstellt. Einige Zeiten sind geschätzt oder nicht fortlaufend.',
    leadingGap:
      'Der Anfang des Transports fehlt möglicherweise: Der Logger war voll oder wurde anderswo gelöscht. Prüfen Sie, ob er zu dieser Sendung gehört.',
    trailingGap:
      'Das Ende des Transports fehlt möglicherweise: Der Logger oder seine Uhr blieb vor dem Auslesen stehen.',
    clockNotSet: 'Die Uhr des Loggers war nicht gestellt.',
    clockAhead: 'Die Uhr des Loggers ging gegenüber dem Telefon um {{duration}} vor.',
    clockBehind: 'Die Uhr des Loggers ging gegenüber dem Telefon um {{duration}} nach.',
    unverifiedStart:
      'Für diesen Logger ist keine Registrierung bekannt. Der Beginn des Transports ist daher nicht bestätigt.',
  },
};
