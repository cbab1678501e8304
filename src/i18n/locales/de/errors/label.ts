import type { labelErrors as english } from '../../en/errors/label';

export const labelErrors: typeof english = {
  shipmentInvalid:
    'Eine Sendungsnummer hat 3 bis 40 Zeichen: nur Buchstaben, Ziffern und Bindestriche.',
  shipmentCheckDigit:
    'Die Prüfziffer dieses Versandcodes ist falsch. Scannen Sie ihn erneut oder tippen Sie ihn ein.',
  shipmentIsLoggerLabel: 'Das ist das Etikett des Loggers. Nehmen Sie das Etikett auf der Sendung.',
  macInvalid: 'Eine MAC-Adresse hat 12 Zeichen, 0 bis 9 und A bis F, etwa BC:57:29:1C:D6:A6.',
  macIsShipmentLabel: 'Das ist das Etikett der Sendung. Nehmen Sie das Etikett auf dem Logger.',
};
