export const workflowErrors = {
  alreadyRegistered: 'Already registered.',
  loggerInUse: 'This logger is being registered or extracted. Wait until that has finished.',
  loggerNotListed: 'This logger is no longer in the list. Go back to Devices.',
};
