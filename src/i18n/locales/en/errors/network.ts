export const networkErrors = {
  serverUnreachable: 'The server cannot be reached.',
  requestTimeout: 'The server did not answer in time.',
  serverError: 'The server has a problem (error {{status}}).',
  requestRefused: 'The server refused it: {{message}}',
  invalidResponse:
    'The answer did not come from the Coldtrail server. This network may need a sign-in in the browser.',
  requestCancelled: 'The request was interrupted.',
};
