import {randomBytes} from 'node:crypto';
import {existsSync, mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import {dirname} from 'node:path';
import {describeFailure} from '../../server/describeFailure';
import {startServer, type RunningServer} from '../../server/startServer';
import {startMailCatcher} from './mailCatcher';
import {createDatabaseIfMissing, DATABASE_URL} from './postgres';

const SECRET_FILE = 'build/dev-api-secret';

/** Random, and kept between runs so that a restart signs nobody out. */
function devSecret(): string {
  if (!existsSync(SECRET_FILE)) {
    mkdirSync(dirname(SECRET_FILE), {recursive: true});
    writeFileSync(SECRET_FILE, randomBytes(32).toString('hex'), {mode: 0o600});
  }
  return readFileSync(SECRET_FILE, 'utf8');
}

/**
 * The real server on loopback, with a mail catcher that prints each code and a
 * verifier that accepts every receipt. If it cannot start, it says why in one
 * line and gives null.
 */
export async function startDevApi(): Promise<RunningServer | null> {
  try {
    await createDatabaseIfMissing();
  } catch (error) {
    console.log(
      `PostgreSQL can't be reached (${describeFailure(error)}), so the app runs signed out. Set DATABASE_URL to use accounts.`,
    );
    return null;
  }
  const mail = await startMailCatcher(({to, code}) =>
    console.log(`Sign-in code for ${to}: ${code}`),
  );
  try {
    const server = await startServer(
      {
        DATABASE_URL,
        SMTP_URL: mail.url,
        MAIL_FROM: 'Turnsplit <turnsplit@example.com>',
        JWT_SECRET: devSecret(),
        PORT: 0,
        HOST: '127.0.0.1',
      },
      {verifyReceipt: async () => true, logLevel: 'error'},
    );
    return {url: server.url, stop: () => server.stop().then(mail.stop)};
  } catch (error) {
    await mail.stop();
    console.log(
      `The API can't start (${describeFailure(error)}), so the app runs signed out.`,
    );
    return null;
  }
}
