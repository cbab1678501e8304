import { DEFAULT_START_SEC, parseReadings } from '../parseReadings';

const EXPECTED_READINGS = [
  { timeSec: DEFAULT_START_SEC, temperatureC: 4.5, humidityRh: 55.3 },
  { timeSec: DEFAULT_START_SEC + 60, temperatureC: -18.25, humidityRh: 80 },
];

test.each([
  ['a plain file', 'temperature_c,humidity_rh\n4.5,55.3\n-18.25,80\n'],
  ['a BOM and CRLF', '\ufeff"temperature_c",humidity_rh\r\n4.5,55.3\r\n-18.25,80\r\n'],
  ['semicolons and decimal commas', 'temperature_c;humidity_rh\n4,5;55,3\n-18,25;80'],
  ['quoted decimal commas', 'temperature_c,humidity_rh\n"4,5","55,3"\n"-18,25",80'],
  ['reordered and padded headers', ' Humidity_RH ,note, temperature_c\n55.3,a,4.5\n80,,-18.25'],
  ['blank rows', 'temperature_c,humidity_rh\n\n4.5,55.3\n \n-18.25,80\n\n'],
  [
    'a title above the header',
    'Trip 7, reefer\n\ntemperature_c\thumidity_rh\n4.5\t55.3\n-18.25\t80',
  ],
  [
    'timestamps with offsets',
    'timestamp,temperature_c,humidity_rh\n2026-01-01T01:00+01:00,4.5,55.3\n,,\n2026-01-01 00:01:00Z,-18.25,80',
  ],
  [
    'an offset in hours and the basic format',
    'timestamp,temperature_c,humidity_rh\n2025-12-31 19:00:00-05,4.5,55.3\n20260101T000100Z,-18.25,80',
  ],
])('%s gives the same readings', (_name, text) => {
  expect(parseReadings(text, 60)).toEqual(EXPECTED_READINGS);
});

test('an empty value is a sensor fault', () => {
  expect(parseReadings('temperature_c,humidity_rh\n,50\n,\n4,', 60)).toMatchObject([
    { temperatureC: null, humidityRh: 50 },
    { temperatureC: null, humidityRh: null },
    { temperatureC: 4, humidityRh: null },
  ]);
});

test.each([
  ['the last row', 'temperature_c,humidity_rh\n4,50\n,\n'],
  ['a row with other columns', 'note,temperature_c,humidity_rh\n,4,50\n,,\n'],
])('two sensor faults in %s are a reading', (_name, text) => {
  expect(parseReadings(text, 60)[1]).toMatchObject({ temperatureC: null, humidityRh: null });
});

test.each([
  ['2026-01-01T00:00Z,warm,50', 'Line 3: temperature_c is "warm". Write a number'],
  ['2026-01-01T00:00Z,4,200', 'Line 3: humidity_rh is "200". Use a value from'],
  ['01/02/2026 08:00,4,50', 'Line 3: timestamp is "01/02/2026 08:00". Write an ISO 8601 time'],
  ['2026-02-30T00:00Z,4,50', 'Line 3: timestamp is "2026-02-30T00:00Z"'],
  ['2026-01-01T00:00Z,4,5,50', 'Line 3 has 4 fields'],
  ['2026-01-01T00:00Z,4', 'Line 3 has 2 fields'],
  ['2026-01-01T00:00Z,4,"50', 'Line 3 has an unpaired quotation mark'],
])('the row %s is rejected with its line', (row, expectedMessage) => {
  const text = `timestamp,temperature_c,humidity_rh\n\n${row}\n`;

  expect(() => parseReadings(text, 60)).toThrow(expectedMessage);
});

test.each([
  ['', 'No line names the columns'],
  ['temperature_f,humidity_rh\n40,50', 'Line 1 is "temperature_f,humidity_rh"'],
  ['temperature_c,temperature_c,humidity_rh\n4,5,50', 'names temperature_c twice'],
])('the header of %j is rejected', (text, expectedMessage) => {
  expect(() => parseReadings(text, 60)).toThrow(expectedMessage);
});
