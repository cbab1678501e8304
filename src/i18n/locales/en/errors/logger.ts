export const loggerErrors = {
  operationCancelled: 'Cancelled.',
  bluetoothUnavailable: 'Bluetooth is not available. Switch it on and try again.',
  bluetoothScanFailed: 'The phone could not search for loggers. Wait 30 seconds and try again.',
  loggerNotFound: 'The logger was not found. Hold the phone next to it and try again.',
  loggerDisconnected: 'The connection to the logger was lost. Move closer and try again.',
  loggerTimeout: 'The logger stopped answering. Move closer and try again.',
  loggerMalformedReply: 'The logger sent data that could not be read. Move closer and try again.',
  loggerRejectedCommand: 'The logger refused the command (code {{cause}}). Try again.',
  loggerPasswordWrong: 'The logger did not accept the password.',
  loggerMacMismatch: 'A different device answered. Check the MAC address on the logger’s label.',
  notALogger: 'This device is not a temperature and humidity logger. Check the label.',
  loggerEraseFailed: 'The logger still holds readings after the erase. Try again.',
  loggerSettingsMismatch:
    'The logger did not keep the interval. Try again, or use a different logger.',
  loggerRecordCountInvalid:
    'The logger reports an impossible number of readings. Try again, and set it aside if this repeats.',
  loggerMemoryChanged:
    'The logger’s memory was erased or overwritten during this extraction. The readings received before are kept.',
  transferStalled: 'No readings arrived for two minutes. Move closer and try again.',
  transferStopped: 'The transfer was stopped before all readings had arrived.',
  transferInterrupted: 'The app was closed during the transfer.',
};
