import type { workflowErrors as english } from '../../en/errors/workflow';

export const workflowErrors: typeof english = {
  alreadyRegistered: 'Bereits registriert.',
  loggerInUse:
    'Dieser Logger wird gerade registriert oder ausgelesen. Warten Sie, bis das beendet ist.',
  loggerNotListed: 'Dieser Logger steht nicht mehr in der Liste. Kehren Sie zu „Geräte“ zurück.',
};
