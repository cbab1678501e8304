import type { logger as english } from '../en/logger';

export const logger: typeof english = {
  search: { searching: 'Logger wird gesucht', connecting: 'Verbindet' },
  signal: { weak: 'Schwaches Signal', fair: 'Mittleres Signal', strong: 'Starkes Signal' },
  advice: {
    title: 'Das kann helfen',
    distance: {
      title: 'Näher herangehen',
      detail: 'Nehmen Sie den Logger aus der Ladung. Metall, Folie und Eis schirmen ihn ab.',
    },
    power: {
      title: 'Ist er eingeschaltet?',
      detail: 'Er kann ausgeschaltet oder seine Batterie leer sein.',
    },
    otherPhone: {
      title: 'Nur ein Telefon verwenden',
      detail: 'Ein Logger, der mit einem anderen Telefon verbunden ist, antwortet oft nicht.',
    },
    label: {
      title: 'Etikett vergleichen',
      detail: 'Die MAC-Adresse auf dem Logger muss der hier angezeigten entsprechen.',
    },
  },
};
