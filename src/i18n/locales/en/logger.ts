export const logger = {
  search: { searching: 'Searching for the logger', connecting: 'Connecting' },
  signal: { weak: 'Weak signal', fair: 'Fair signal', strong: 'Strong signal' },
  advice: {
    title: 'What to try',
    distance: {
      title: 'Move closer',
      detail: 'Take the logger out of the load. Metal, foil and ice block its signal.',
    },
    power: {
      title: 'Check that it is on',
      detail: 'It may be switched off, or its battery may be empty.',
    },
    otherPhone: {
      title: 'Use one phone at a time',
      detail: 'A logger that is connected to another phone may not answer.',
    },
    label: {
      title: 'Compare the label',
      detail: 'The MAC address on the logger must match the one shown here.',
    },
  },
};
