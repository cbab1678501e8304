export const storageErrors = {
  storageFull: 'Free space needed: {{megabytes}} MB.',
  fileWriteFailed: 'The file could not be saved on this phone. Try again.',
  readingsCorrupt: 'Some readings stored on this phone are damaged. Extract the logger again.',
  csvMismatch: 'The CSV is damaged and could not be rebuilt. Extract the logger again.',
  pdfBuildFailed: 'The PDF report could not be built. The CSV is saved. Try again.',
  fileOpenFailed: 'The file could not be opened or shared. Try again.',
};
