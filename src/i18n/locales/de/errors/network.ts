import type { networkErrors as english } from '../../en/errors/network';

export const networkErrors: typeof english = {
  serverUnreachable: 'Der Server ist nicht erreichbar.',
  requestTimeout: 'Der Server hat nicht rechtzeitig geantwortet.',
  serverError: 'Der Server hat ein Problem (Fehler {{status}}).',
  requestRefused: 'Der Server hat abgelehnt: {{message}}',
  invalidResponse:
    'Die Antwort kam nicht vom Coldtrail-Server. Möglicherweise verlangt dieses Netzwerk eine Anmeldung im Browser.',
  requestCancelled: 'Die Anfrage wurde unterbrochen.',
};
