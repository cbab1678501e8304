export const scanner = {
  codeTypes: 'Barcodes and QR codes',
  typeInstead: 'Type it instead',
  turnTorchOn: 'Turn torch on',
  turnTorchOff: 'Turn torch off',
  lowLight: 'Low light – torch on',
  allow: 'Allow camera',
  problems: {
    undetermined: {
      title: 'Allow the camera to scan labels',
      message: 'Coldtrail only reads barcodes with it and keeps no photos.',
    },
    denied: {
      title: 'Camera access is denied',
      message:
        'Coldtrail needs the camera to scan labels and keeps no photos. You can also type the label.',
    },
    blocked: {
      title: 'Camera access is denied',
      message: 'Allow the camera in the settings, then come back. You can also type the label.',
    },
    unavailable: {
      title: 'The camera is not available',
      message: 'Close other apps that use it and try again, or type the label.',
    },
  },
};
