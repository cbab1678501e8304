import { omitFinishedStarts } from '../auditEvent';

function listKeptSequences(...events) {
  const numbered = events.map(([type, outcome], index) => ({ type, outcome, sequence: index + 1 }));
  return omitFinishedStarts(numbered).map(({ sequence }) => sequence);
}

test('omitFinishedStarts omits a start that its outcome follows', () => {
  expect(listKeptSequences(['reset', 'started'], ['reset', 'failure'])).toEqual([2]);
});

test('omitFinishedStarts keeps a start that a crash left without an outcome', () => {
  expect(
    listKeptSequences(['reset', 'started'], ['reset', 'started'], ['reset', 'success']),
  ).toEqual([1, 3]);
});

test('omitFinishedStarts keeps a manual upload retry', () => {
  expect(listKeptSequences(['upload', 'started'], ['upload', 'success'])).toEqual([1, 2]);
});
