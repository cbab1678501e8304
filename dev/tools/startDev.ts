// `npm run dev`: starts the server's processes, a mail sink and Expo. One Ctrl-C stops all.
import concurrently from 'concurrently';

import { TEST_LOGINS } from '@/dev/testLogins';

import {
  createServerEnvironment,
  findServerPython,
  getDatabaseUrl,
  prepareDatabase,
} from './serverEnvironment';

// The test logins are public, so the API listens on loopback unless this opens it.
const DEV_API_HOST = process.env.DEV_API_HOST ?? '127.0.0.1';
const DEV_API_PORT = process.env.DEV_API_PORT ?? '8000';
const DEV_APP_PORT = process.env.DEV_APP_PORT ?? '8081';
const DEV_MAIL_PORT = process.env.DEV_MAIL_PORT ?? '1025';

function listServerCommands(python: string): { name: string; command: string }[] {
  const moduleByName = {
    api: `uvicorn preview_app:app --host ${DEV_API_HOST} --port ${DEV_API_PORT} --reload --reload-dir server/coldtrail_server --timeout-keep-alive 75 --timeout-graceful-shutdown 2 --log-level warning`,
    worker: 'celery --quiet -A coldtrail_server.worker worker',
    scheduler: 'coldtrail_server.scheduler',
    mail: `mail_sink --port ${DEV_MAIL_PORT} --output-directory output/mail`,
  };
  return Object.entries(moduleByName).map(([name, module]) => ({
    name,
    command: `"${python}" -m ${module}`,
  }));
}

async function startDev(): Promise<void> {
  const python = findServerPython();
  const env = {
    ...createServerEnvironment(getDatabaseUrl()),
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: DEV_MAIL_PORT,
    SMTP_SECURITY: 'none',
    MAIL_FROM: 'coldtrail@example.com',
  };
  prepareDatabase(python, env);

  const { email, password } = TEST_LOGINS.operator;
  console.log(`Open http://localhost:${DEV_APP_PORT} and sign in as ${email} with ${password}`);

  const { result } = concurrently(
    [
      ...listServerCommands(python).map((command) => ({ ...command, env })),
      {
        name: 'app',
        command: `expo start dev --dev-client --port ${DEV_APP_PORT}`,
        env: { EXPO_PUBLIC_DEV_API_PORT: DEV_API_PORT },
        // Expo needs the terminal itself for its QR code and keys.
        raw: true,
      },
    ],
    { killOthersOn: ['failure', 'success'], successCondition: 'first' },
  );
  await result;
}

startDev().catch((error: unknown) => {
  // concurrently rejects with the exit events, which it has already printed.
  if (error instanceof Error) {
    console.error(error.message);
  }
  process.exitCode = 1;
});
