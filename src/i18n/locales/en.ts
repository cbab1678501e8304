import { audit } from './en/audit';
import { auth } from './en/auth';
import { common } from './en/common';
import { errors } from './en/errors';
import { exports } from './en/exports';
import { extraction } from './en/extraction';
import { history } from './en/history';
import { labels } from './en/labels';
import { logger } from './en/logger';
import { loggers } from './en/loggers';
import { report } from './en/report';
import { scanner } from './en/scanner';
import { sessions } from './en/sessions';
import { settings } from './en/settings';
import { shell } from './en/shell';
import { trip } from './en/trip';
import { uploads } from './en/uploads';

export const en = {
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
