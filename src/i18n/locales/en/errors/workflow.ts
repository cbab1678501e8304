export const workflowErrors = {
  alreadyRegistered: 'Already registered.',
  loggerInUse: 'This logger is being registered or extracted. Wait until that has finished.',
  loggerNotListed: 'This logger is no longer in the list. Go back to Devices.',
  intervalUnsupported: 'Choose one of the listed intervals.',
  eraseNotConfirmed:
    'Stopped before erasing, because the logger holds unsaved readings or its battery is low.',
  loggerClockNotSet: 'The logger did not take the time. Try again, or use a different logger.',
  loggerIntervalUnknown:
    'This logger does not report its interval. Go online to fetch its registration, then try again.',
  limitsRequired: 'Choose the limits for this shipment.',
};
