import type { common as english } from '../en/common';

export const common: typeof english = {
  back: 'Zurück',
  cancel: 'Abbrechen',
  clearSearch: 'Suche löschen',
  close: 'Schließen',
  continue: 'Weiter',
  loading: 'Wird geladen…',
  openMenu: 'Menü öffnen',
  openSettings: 'Einstellungen öffnen',
  retry: 'Erneut versuchen',
  save: 'Speichern',
  searchPlaceholder: 'Sendung oder MAC',
  humidityUnit: '% rF',
  range: '{{low}} bis {{high}}',
  days: { today: 'Heute', yesterday: 'Gestern' },
  times: { today: 'heute, {{time}}', yesterday: 'gestern, {{time}}' },
  stepStates: { pending: 'wartet', active: 'läuft', done: 'erledigt', failed: 'fehlgeschlagen' },
};
