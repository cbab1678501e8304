import type { scanner as english } from '../en/scanner';

export const scanner: typeof english = {
  codeTypes: 'Barcodes und QR-Codes',
  typeInstead: 'Lieber eintippen',
  turnTorchOn: 'Licht einschalten',
  turnTorchOff: 'Licht ausschalten',
  lowLight: 'Wenig Licht – Lampe an',
  allow: 'Kamera erlauben',
  problems: {
    undetermined: {
      title: 'Kamera zum Scannen erlauben',
      message: 'Coldtrail liest damit nur Barcodes und behält keine Fotos.',
    },
    denied: {
      title: 'Kein Zugriff auf die Kamera',
      message:
        'Coldtrail braucht die Kamera zum Scannen und behält keine Fotos. Sie können das Etikett auch eintippen.',
    },
    blocked: {
      title: 'Kein Zugriff auf die Kamera',
      message:
        'Erlauben Sie die Kamera in den Einstellungen und kehren Sie zurück. Sie können das Etikett auch eintippen.',
    },
    unavailable: {
      title: 'Die Kamera ist nicht verfügbar',
      message:
        'Schließen Sie andere Apps, die sie nutzen, und versuchen Sie es erneut. Oder tippen Sie das Etikett ein.',
    },
  },
};
