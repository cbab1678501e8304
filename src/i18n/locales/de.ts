import { audit } from './de/audit';
import { auth } from './de/auth';
import { common } from './de/common';
import { errors } from './de/errors';
import { exports } from './de/exports';
import { extraction } from './de/extraction';
import { history } from './de/history';
import { labels } from './de/labels';
import { logger } from './de/logger';
import { loggers } from './de/loggers';
import { report } from './de/report';
import { scanner } from './de/scanner';
import { sessions } from './de/sessions';
import { settings } from './de/settings';
import { shell } from './de/shell';
import { trip } from './de/trip';
import { uploads } from './de/uploads';

export const de = {
  audit,
  auth,
  common,
  errors,
  exports,
  extraction,
  history,
  labels,
  logger,
  loggers,
  report,
  scanner,
  sessions,
  settings,
  shell,
  trip,
  uploads,
};
