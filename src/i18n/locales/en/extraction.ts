export const extraction = {
  title: 'Extract',
  unknownLogger: 'Unknown logger',
  backToDevices: 'Back to Devices',
  phases: {
    transferring: 'Connected',
    reconnecting: 'Reconnecting',
    savingCsv: 'Transfer complete',
    buildingPdf: 'Transfer complete',
  },
  waitingForCount: 'Waiting for the logger',
  readingCount_one: '{{received}} of {{expected}} reading',
  readingCount_other: '{{received}} of {{expected}} readings',
  progressLabel: 'Readings received',
  rate: 'Readings/s',
  timeLeft: 'Time left',
  battery: 'Battery',
  steps: {
    connect: 'Connect',
    transfer: 'Transfer readings',
    csv: 'Save CSV',
    pdf: 'Build PDF report',
  },
  stepDetails: {
    searching: 'Hold the phone next to the logger',
    connecting: 'Checking the logger’s identity',
    transferring: 'Saved as they arrive',
    reconnecting: 'The link dropped. Move closer.',
    savingCsv: 'Checking the readings and writing the file',
    buildingPdf: '{{percent}} done',
  },
  hints: {
    transferring:
      'Keep the phone near the logger. If the link drops, the transfer continues where it stopped.',
    building: 'All readings are on this phone. You can put the logger down.',
    retryBuild: 'All readings are on this phone. Retry does not need the logger.',
  },
  memoryChanged: {
    title: 'Started again',
    message:
      'The logger’s memory has changed since the last attempt. The earlier readings are kept in Sessions.',
  },
  stop: {
    title: 'Stop the transfer?',
    message:
      'Keep the readings received so far to resume later, or discard them. Either way, nothing is erased from the logger.',
    discard: 'Discard readings',
    keep: 'Stop and keep readings',
    continue: 'Continue transfer',
  },
  failures: {
    connect: 'Could not connect',
    transfer: 'Transfer interrupted',
    build: 'Files not finished',
    storage: 'Storage is full',
  },
  readingsKept:
    'These readings are saved on this phone. Resume continues from here. If the logger is lost, save them as a partial CSV and PDF.',
  resume: 'Resume',
  savePartialFiles: 'Save partial files',
};
