import type { shell as english } from '../en/shell';

export const shell: typeof english = {
  menu: 'Menü',
  closeMenu: 'Menü schließen',
  unsentFiles_one: '{{count}} Datei nicht hochgeladen',
  unsentFiles_other: '{{count}} Dateien nicht hochgeladen',
  roles: { operator: 'Bediener', supervisor: 'Teamleitung' },
  startupFailure: {
    title: 'Coldtrail kann seine Daten nicht öffnen',
    message:
      'Es wurde nichts gelöscht. Geben Sie Speicherplatz frei und versuchen Sie es erneut. Hilft das nicht, zeigen Sie diesen Bildschirm Ihrer Administration. Installieren Sie die App nicht neu: Dabei gingen Messwerte verloren, die noch nicht hochgeladen sind.',
  },
  crash: {
    title: 'Dieser Bildschirm funktioniert nicht mehr',
    message: 'Ihre Logger, Messwerte und Dateien sind sicher. Versuchen Sie es erneut.',
  },
};
