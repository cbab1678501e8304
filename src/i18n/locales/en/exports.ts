export const exports = {
  location: {
    ios: 'In the Files app under {{path}}',
    android: 'On this phone in {{path}}',
    privateOnly: 'Saved in Coldtrail. Not copied to a folder yet.',
  },
  notice: {
    notSelectedTitle: 'Choose a folder for your files',
    notSelectedText:
      'Coldtrail then copies every CSV and PDF there by itself, sorted by shipment. Documents is a good choice.',
    revokedTitle: 'Your folder is no longer available',
    revokedText: 'It was deleted, or access was removed. Your files are safe in Coldtrail.',
    failedTitle: 'Copying did not finish',
    failedText: 'Check that the phone has free space. Your files are safe in Coldtrail.',
    waiting_one: '1 file is waiting to be copied.',
    waiting_other: '{{countText}} files are waiting to be copied.',
    choose: 'Choose folder',
  },
  row: {
    title: 'Folder for CSV and PDF',
    filesApp: 'Files app › {{name}}',
    notSelected: 'Not chosen yet',
    revoked: 'No longer available. Choose it again.',
  },
};
