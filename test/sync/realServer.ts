import {spawn} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {startMailCatcher, type CaughtMail} from '../../dev/api/mailCatcher';
import {MAINTENANCE_URL, runSql, urlOfDatabase} from '../../dev/api/postgres';
import type {ServerSettings} from '../../server/settings';
import {startServer, type ServerOptions} from '../../server/startServer';
import {VALID_RECEIPT} from './testServer';

async function createThrowAwayDatabase() {
  const name = `turnsplit_test_${randomBytes(6).toString('hex')}`;
  await runSql(MAINTENANCE_URL, `create database ${name}`);
  return {
    url: urlOfDatabase(name),
    drop: () => runSql(MAINTENANCE_URL, `drop database ${name} with (force)`),
  };
}

/** The real server on a database of its own, sending real SMTP to a catcher. */
export async function startRealServer(
  options: ServerOptions & {restoreSql?: string} = {},
) {
  const database = await createThrowAwayDatabase();
  await runSql(database.url, options.restoreSql ?? '');
  const mails: CaughtMail[] = [];
  const catcher = await startMailCatcher(mail => mails.unshift(mail));
  const settings: ServerSettings = {
    DATABASE_URL: database.url,
    SMTP_URL: catcher.url,
    MAIL_FROM: 'turnsplit@example.com',
    JWT_SECRET: randomBytes(32).toString('hex'),
    PORT: 0,
    HOST: '127.0.0.1',
  };
  const server = await startServer(settings, {
    verifyReceipt: async receipt => receipt === VALID_RECEIPT,
    logLevel: 'silent',
    ...options,
  });
  const mailTo = (email: string) => mails.find(mail => mail.to === email)!;

  return {
    url: server.url,
    http: {baseURL: server.url, proxy: false as const},
    settings,
    mailTo,
    codeFor: (email: string) => mailTo(email).code,
    sql: <Row>(text: string) => runSql<Row>(database.url, text),
    dropConnections: () =>
      runSql(
        database.url,
        `
      select pg_terminate_backend(pid, 5000) from pg_stat_activity
      where datname = current_database() and usename = current_user
        and pid != pg_backend_pid()`,
      ),
    async stop() {
      await server.stop();
      await catcher.stop();
      await database.drop();
    },
  };
}

export type RealServer = Awaited<ReturnType<typeof startRealServer>>;

export const SERVER_COMMAND = ['--import', 'tsx', 'server/main.ts'];

/** The release server in a process of its own. */
export async function startServerProcess(settings: ServerSettings) {
  const child = spawn(process.execPath, SERVER_COMMAND, {
    env: {...process.env, ...settings, PORT: String(settings.PORT)},
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const url = await new Promise<string>((resolve, reject) => {
    child.once('exit', () => reject(new Error('The server did not start')));
    child.stdout.on('data', chunk => {
      const listening = /listening at ([^"]+)/.exec(chunk);
      if (listening) {
        resolve(listening[1]);
      }
    });
  });
  return {
    http: {baseURL: url, proxy: false as const},
    async stop() {
      child.kill();
      await once(child, 'exit');
    },
  };
}
