import type { workflowErrors as english } from '../../en/errors/workflow';

export const workflowErrors: typeof english = {
  alreadyRegistered: 'Bereits registriert.',
  loggerInUse:
    'Dieser Logger wird gerade registriert oder ausgelesen. Warten Sie, bis das beendet ist.',
  loggerNotListed: 'Dieser Logger steht nicht mehr in der Liste. Kehren Sie zu „Geräte“ zurück.',
  intervalUnsupported: 'Wählen Sie eines der angebotenen Intervalle.',
  eraseNotConfirmed:
    'Vor dem Löschen angehalten, weil der Logger ungesicherte Messwerte enthält oder seine Batterie schwach ist.',
  loggerClockNotSet:
    'Der Logger hat die Uhrzeit nicht übernommen. Versuchen Sie es erneut oder nehmen Sie einen anderen Logger.',
  loggerIntervalUnknown:
    'Dieser Logger meldet sein Intervall nicht. Gehen Sie online, um seine Registrierung abzurufen, und versuchen Sie es erneut.',
  limitsRequired: 'Wählen Sie die Grenzwerte für diese Sendung.',
};
