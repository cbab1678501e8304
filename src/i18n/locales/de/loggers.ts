import type { loggers as english } from '../en/loggers';

export const loggers: typeof english = {
  devices: {
    title: 'Geräte',
    receive: 'Annehmen',
    register: 'Logger registrieren',
    section: 'Logger',
    emptyTitle: 'Noch keine Logger – tippen Sie auf +, um einen zu registrieren.',
    emptyMessage:
      'Ist eine Sendung angekommen? Mit „Annehmen“ lesen Sie ihren Logger aus, ohne ihn zu löschen.',
    noMatchTitle: 'Kein passender Logger',
    noMatchMessage:
      'Prüfen Sie Sendungsnummer oder MAC. Logger von anderen Telefonen erscheinen nach dem Annehmen.',
    summary: '{{mac}} · alle {{interval}}',
    notExtracted: 'Noch nicht ausgelesen',
    lastExtracted: 'Zuletzt ausgelesen: {{time}}',
    unfinished: 'Auslesen nicht beendet',
    extract: 'Auslesen',
    extractLabel: '{{shipmentId}} auslesen',
    resume: 'Fortsetzen',
    resumeLabel: '{{shipmentId}} fortsetzen',
    removeLabel: '{{shipmentId}} entfernen',
  },
  status: {
    Registered: 'Registriert',
    Deployed: 'Im Einsatz',
    Extracted: 'Ausgelesen',
    Removed: 'Entfernt',
  },
  remove: {
    title: 'Diesen Logger entfernen?',
    message: 'Er verschwindet aus „Geräte“. Seine Auslesungen und Dateien bleiben erhalten.',
    neverExtractedTitle: 'Dieser Logger wurde nie ausgelesen',
    neverExtractedMessage:
      'Seine Messwerte liegen nur auf dem Logger. Mit „Annehmen“ können Sie sie später auslesen.',
    confirm: 'Entfernen',
    done: '{{shipmentId}} entfernt',
  },
  fields: { shipment: 'Sendung', logger: 'Logger', interval: 'Intervall', limits: 'Grenzwerte' },
  limits: {
    chilled: 'Gekühlt',
    frozen: 'Tiefgekühlt',
    roomTemperature: 'Raumtemperatur',
    custom: 'Andere Grenzwerte',
  },
  stepCount: 'Schritt {{number}} von {{total}}',
  replaces: 'Ersetzt {{shipmentId}} in der Liste',
  register: {
    title: 'Logger registrieren',
    duplicateMessage:
      'Dieser Logger steht mit der Sendung {{shipmentId}} in der Liste. Ersetzen Sie den Eintrag, um ihn erneut zu verwenden. Seine Auslesungen bleiben erhalten.',
    replace: 'Ersetzen und weiter',
    intervalTitle: 'Wie oft soll er messen?',
    capacityLabel: 'Der Speicher reicht etwa',
    capacityDays: '{{days}} Tage',
    capacityDetail: '{{recordCount}} Messwerte · voll am {{date}}',
    confirmTitle: 'Prüfen und bestätigen',
    eraseTitle: 'Der Logger wird gelöscht',
    eraseMessage:
      'Speicher und Einstellungen werden zurückgesetzt. Enthält er ungesicherte Messwerte, werden Sie vorher gefragt.',
    confirm: 'Löschen und registrieren',
    progressTitle: 'Logger wird eingerichtet',
    steps: {
      connect: 'Verbinden',
      factoryReset: 'Werkszustand herstellen',
      erase: 'Speicher löschen',
      interval: 'Intervall auf {{interval}} stellen',
      clock: 'Uhr stellen',
    },
    battery: 'Batterie {{percent}}',
    keepClose: 'Halten Sie das Telefon neben den Logger.',
    notReady: 'Dieser Logger ist nicht versandbereit.',
    done: '{{shipmentId}} ist im Einsatz und versandbereit',
    leaveTitle: 'Registrierung abbrechen?',
    leaveMessage: 'Es wird nichts gespeichert, und der Logger ist nicht versandbereit.',
  },
  eraseWarning: {
    title: 'Vor dem Löschen prüfen',
    unsavedTitle_one: '{{recordCount}} ungesicherter Messwert',
    unsavedTitle_other: '{{recordCount}} ungesicherte Messwerte',
    unsavedMessage:
      'Keine Auslesung, die dieses Telefon kennt, enthält sie. Das Löschen ist endgültig.',
    firstReading: 'Erster Messwert',
    lastReading: 'Letzter Messwert',
    unknownTime: 'Unbekannt, Uhr nicht gestellt',
    lowBatteryTitle: 'Batterie schwach: {{percent}}',
    lowBatteryMessage:
      'Der Logger könnte unterwegs ausfallen. Wechseln Sie die Batterie oder nehmen Sie einen anderen Logger.',
    unchanged: 'Bisher wurde nichts gelöscht.',
    extractFirst: 'Zuerst auslesen',
    eraseAnyway: 'Trotzdem löschen',
    useOtherLogger: 'Anderen Logger nehmen',
    registerAnyway: 'Trotzdem registrieren',
  },
  receive: {
    title: 'Logger annehmen',
    previousShipmentTitle: 'Vorherige Sendung angeben',
    previousShipmentMessage:
      'Die Messwerte auf diesem Logger gehören zu seinem letzten Transport, nicht zu dem, den Sie gerade registrieren.',
    knownTitle: 'Bereit zum Auslesen',
    unknownTitle: 'Welche Grenzwerte gelten?',
    knownNotice: 'Registrierung gefunden',
    registeredAt: 'Registriert: {{time}}.',
    registeredAtBy: 'Registriert: {{time}}, von {{email}}.',
    unknownMessage:
      'Dieses Telefon kennt keine Registrierung für diese Sendung. Entnehmen Sie die Grenzwerte den Frachtpapieren.',
    otherShipmentTitle: 'Für Sendung {{shipmentId}} registriert',
    otherShipmentMessage:
      'Prüfen Sie das Etikett. Wenn Sie fortfahren, werden die Messwerte unter {{shipmentId}} gespeichert.',
    readOnly: 'Beim Annehmen wird nur gelesen. Der Logger bleibt unverändert.',
    confirm: 'Messwerte auslesen',
    progressTitle: 'Logger wird gesucht',
    connect: 'Verbinden',
    leaveTitle: 'Annahme abbrechen?',
    leaveMessage: 'Ihre Eingaben werden verworfen. Der Logger behält seine Messwerte.',
  },
  leave: { confirm: 'Abbrechen', cancel: 'Weitermachen' },
  nearby: {
    open: 'Etikett unlesbar?',
    openDetail: 'Aus Loggern in der Nähe wählen',
    title: 'Logger in der Nähe',
    advice: 'Halten Sie das Telefon an den Logger. Der nächste steht oben.',
    searching: 'Suche läuft…',
    unnamed: 'Logger ohne Namen',
    serial: 'Seriennummer {{serial}}',
    readingMac: 'MAC-Adresse wird gelesen…',
  },
  password: {
    open: 'Passwort eingeben',
    title: 'Logger-Passwort',
    message:
      'Das Passwort dieses Loggers wurde geändert. Dieses Telefon merkt es sich nach der Eingabe.',
    field: 'Passwort',
    invalid: 'Ein Logger-Passwort hat 8 bis 16 Zeichen, ohne Umlaute.',
    submit: 'Verbinden',
  },
  bluetooth: {
    actions: {
      allow: 'Zugriff erlauben',
      enable: 'Bluetooth einschalten',
      openLocationSettings: 'Standort einschalten',
      openAppSettings: 'Einstellungen öffnen',
    },
    permissionUndetermined: {
      title: 'Bluetooth für den Logger erlauben',
      ios: 'Coldtrail nutzt Bluetooth, um Logger einzurichten und auszulesen.',
      android:
        'Android fragt nach Geräten in der Nähe und dem genauen Standort, weil es beides für die Suche braucht. Coldtrail liest Ihre Position nie aus.',
    },
    permissionDenied: {
      title: 'Kein Zugriff auf Bluetooth',
      ios: 'Ohne Bluetooth erreicht Coldtrail keinen Logger.',
      android:
        'Ohne Zugriff auf Geräte in der Nähe und den genauen Standort findet Coldtrail keinen Logger. Ihre Position wird nie ausgelesen.',
    },
    permissionBlocked: {
      title: 'Kein Zugriff auf Bluetooth',
      ios: 'Erlauben Sie Bluetooth für Coldtrail in den Einstellungen und kehren Sie dann zurück.',
      android:
        'Erlauben Sie in den Einstellungen unter „Berechtigungen“ Geräte in der Nähe und den genauen Standort. Kehren Sie dann zurück.',
    },
    poweredOff: {
      title: 'Bluetooth ist aus',
      ios: 'Schalten Sie es im Kontrollzentrum oder unter Einstellungen > Bluetooth ein. Danach geht es von selbst weiter.',
      android: 'Schalten Sie es ein, um den Logger zu erreichen. Danach geht es von selbst weiter.',
    },
    locationOff: {
      title: 'Der Standort ist aus',
      ios: 'Schalten Sie die Ortungsdienste ein und kehren Sie dann zurück.',
      android:
        'Android findet Logger nur bei eingeschaltetem Standort. Coldtrail liest Ihre Position nie aus.',
    },
    unsupported: {
      title: 'Dieses Telefon erreicht keine Logger',
      ios: 'Es hat kein Bluetooth Low Energy. Nehmen Sie ein anderes Telefon.',
      android: 'Es hat kein Bluetooth Low Energy. Nehmen Sie ein anderes Telefon.',
    },
  },
};
