export const uploadErrors = {
  transferTimeout: 'No answer in 30 s.',
  uploadConflict: 'The server holds a different file for this session. Tell your supervisor.',
  downloadFailed: 'The file could not be downloaded. Check the connection and try again.',
};
