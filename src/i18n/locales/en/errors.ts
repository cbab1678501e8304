import { authErrors } from './errors/auth';
import { labelErrors } from './errors/label';
import { loggerErrors } from './errors/logger';
import { networkErrors } from './errors/network';
import { settingsErrors } from './errors/settings';
import { storageErrors } from './errors/storage';
import { uploadErrors } from './errors/upload';
import { workflowErrors } from './errors/workflow';

/** Maps each error code to the text that users see. */
export const errors = {
  unexpected: 'Something went wrong. Your data is safe. Try again.',
  ...authErrors,
  ...labelErrors,
  ...loggerErrors,
  ...networkErrors,
  ...settingsErrors,
  ...storageErrors,
  ...uploadErrors,
  ...workflowErrors,
};
