export const trip = {
  status: {
    outOfLimits: 'Out of limits',
    indeterminate: 'Incomplete data',
    boundaryExcursion: 'Out of limits at start or end only',
    withinLimits: 'Within limits',
  },
  allWithinLimits: 'Every reading is within the limits.',
  notFullyCovered: 'The readings cannot show that the whole trip stayed within the limits.',
  nothingToJudge: 'There is nothing to compare with the limits.',
  excursionTotal: {
    high_one: 'Above {{limit}} once, for {{duration}}.',
    high_other: 'Above {{limit}} {{countText}} times, for {{duration}} in total.',
    low_one: 'Below {{limit}} once, for {{duration}}.',
    low_other: 'Below {{limit}} {{countText}} times, for {{duration}} in total.',
  },
  excursion: {
    temperature: { high: 'Temperature high', low: 'Temperature low' },
    humidity: { high: 'Humidity high', low: 'Humidity low' },
  },
  clock: {
    exact: 'None',
    ahead: '{{duration}} ahead',
    behind: '{{duration}} behind',
    notSet: 'Clock not set',
  },
  warning: {
    noReadings: 'The logger held no readings.',
    partialTransfer: 'Only {{received}} of {{expected}} readings were received.',
    missingValues: 'Some readings have no value because of a sensor fault.',
    loggingGap: 'The logger recorded nothing for part of the trip.',
    estimatedTimes:
      'The logger’s clock was unset or changed. Some times are estimated or out of order.',
    leadingGap:
      'The start of the trip may be missing: the logger was full or was erased elsewhere. Check that it belongs to this shipment.',
    trailingGap:
      'The end of the trip may be missing: the logger or its clock stopped before extraction.',
    clockNotSet: 'The logger’s clock was not set.',
    clockAhead: 'The logger’s clock was {{duration}} ahead of the phone’s.',
    clockBehind: 'The logger’s clock was {{duration}} behind the phone’s.',
    unverifiedStart:
      'No registration is known for this logger, so the start of the trip is not confirmed.',
  },
};
