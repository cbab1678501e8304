import { authErrors } from './errors/auth';
import { labelErrors } from './errors/label';
import { loggerErrors } from './errors/logger';
import { networkErrors } from './errors/network';
import { settingsErrors } from './errors/settings';
import { storageErrors } from './errors/storage';
import { uploadErrors } from './errors/upload';
import { workflowErrors } from './errors/workflow';

export const errors = {
  unexpected: 'Etwas ist schiefgelaufen. Ihre Daten sind sicher. Versuchen Sie es erneut.',
  ...authErrors,
  ...labelErrors,
  ...loggerErrors,
  ...networkErrors,
  ...settingsErrors,
  ...storageErrors,
  ...uploadErrors,
  ...workflowErrors,
};
