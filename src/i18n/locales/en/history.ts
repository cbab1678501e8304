export const history = {
  title: 'Upload History',
  live: 'Live',
  searchPlaceholder: 'Shipment, MAC or e-mail',
  scope: { label: 'Teams', mine: 'My team', all: 'All teams' },
  extracted_one: '{{extracted}} of {{count}} logger extracted',
  extracted_other: '{{extracted}} of {{count}} loggers extracted',
  missingFiles_one: '{{count}} file missing',
  missingFiles_other: '{{count}} files missing',
  moreSessions_one: '{{count}} more session',
  moreSessions_other: '{{count}} more sessions',
  showOlder: 'Show older shipments',
  partial: 'Partial extraction',
  unassigned: {
    title: 'No shipment yet',
    sender: 'Sent by {{email}}',
    footnote: 'These files join their shipment when the phone sends the session’s record.',
  },
  empty: {
    title: 'No uploads yet',
    operator: 'Your extractions appear here when they reach the server.',
    mine: 'Your team’s extractions appear here when they reach the server.',
    all: 'Extractions appear here when they reach the server.',
  },
  noMatch: {
    title: 'No match',
    message: 'No shipment, MAC or e-mail address contains “{{search}}”.',
    clear: 'Show all',
  },
  problem: {
    offline: 'Offline',
    offlineMessage: 'This page comes from the server. It loads when a network returns.',
    signIn: 'Sign in again',
    signInMessage: 'Your sign-in has expired.',
    failed: 'Could not load',
    notUpdated: 'Not up to date',
    asOf: 'Last updated {{time}}.',
  },
  mailOff: {
    title: 'Alert e-mails are off',
    message: 'The server has no mail settings. Ask your administrator to add them.',
  },
  flags: {
    shipmentMismatch: {
      title: 'Different shipment',
      message: 'The logger was registered for {{shipmentId}}.',
    },
    limitsMismatch: {
      title: 'Different limits',
      message: 'The logger was registered with other limits: {{limits}}.',
    },
    leadingGap: {
      title: 'Start of the trip missing',
      message: 'The first reading is well after the registration.',
    },
    unknownUser: {
      title: 'Unknown user',
      message: 'The server does not know who extracted this logger, and shows the sender instead.',
    },
    fileHashMismatch: {
      title: 'File differs',
      message: 'A stored file is not the one that the phone recorded.',
    },
    rowCountMismatch: {
      title: 'Row count differs',
      message: 'The CSV does not have one row for each reading.',
    },
    fileDamaged: {
      title: 'File damaged',
      message: 'A file is damaged on the server. The phone that made it sends it again.',
    },
  },
  shipment: {
    sessions: 'Sessions',
    notExtracted: 'Not extracted yet',
    registered: 'Registered {{time}} by {{email}}',
  },
  session: {
    title: 'Session',
    missingFile: 'The phone that extracted the logger still has to send it.',
    flaggedEvents_one: '{{count}} event failed the server’s check',
    flaggedEvents_other: '{{count}} events failed the server’s check',
    flaggedEventsMessage:
      'The phone’s audit trail was changed, or the phone was restored from a backup.',
  },
};
