import type { labels as english } from '../en/labels';

export const labels: typeof english = {
  shipment: {
    title: 'Welche Sendung?',
    field: 'Sendungsnummer',
    hint: '3 bis 40 Buchstaben, Ziffern oder Bindestriche',
    advice: 'Scannen Sie den Barcode auf Palette, Karton oder Frachtpapieren.',
    scan: 'Sendung scannen',
  },
  logger: {
    title: 'Welcher Logger?',
    field: 'MAC-Adresse',
    hint: '12 Zeichen, mit oder ohne Doppelpunkte',
    advice: 'Scannen Sie den QR-Code auf dem Logger oder tippen Sie die MAC daneben ein.',
    scan: 'Logger scannen',
  },
};
