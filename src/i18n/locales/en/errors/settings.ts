export const settingsErrors = {
  limitNotNumber: 'Enter a number.',
  limitRange: 'Enter a value from {{min}} to {{max}}.',
  limitPrecision: 'Too many decimal places. The most is {{fractionDigits}}.',
  limitOrder: 'The lower limit must be below the upper limit.',
  titleTooLong: 'Shorten the title to {{maxLength}} characters.',
  titleCharacter: 'The report cannot print “{{character}}”. Remove or replace it.',
  logoUnreadable: 'This image could not be read. Choose another one.',
  settingsNotSaved: 'The change was not saved. Free some space on the phone and try again.',
};
