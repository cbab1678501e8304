import { omitFinishedStarts } from '../auditEvent';

function listKeptSequences(...events) {
  const numbered = events.map(([type, outcome, detail], index) => ({
    type,
    outcome,
    detail,
    sequence: index + 1,
  }));
  return omitFinishedStarts(numbered).map(({ sequence }) => sequence);
}

test('omitFinishedStarts omits a start that its outcome follows', () => {
  expect(listKeptSequences(['extract', 'started'], ['extract', 'failure'])).toEqual([2]);
});

test.each(['failure', 'cancelled'])(
  'omitFinishedStarts keeps a reset that ends as %s',
  (outcome) => {
    expect(listKeptSequences(['reset', 'started'], ['reset', outcome])).toEqual([1, 2]);
  },
);

test('omitFinishedStarts keeps a reset that the success of another command follows', () => {
  const erase = ['reset', 'started', '{"command":"erase"}'];
  const factoryReset = ['reset', 'success', '{"command":"factoryReset"}'];

  expect(listKeptSequences(erase, factoryReset)).toEqual([1, 2]);
});

test('omitFinishedStarts keeps a start that a crash left without an outcome', () => {
  expect(
    listKeptSequences(['reset', 'started'], ['reset', 'started'], ['reset', 'success']),
  ).toEqual([1, 3]);
});

test('omitFinishedStarts keeps a manual upload retry', () => {
  expect(listKeptSequences(['upload', 'started'], ['upload', 'success'])).toEqual([1, 2]);
});
