import {createTransport} from 'nodemailer';
import {buildApi} from './buildApi';
import type {Context, ReceiptVerifier} from './context';
import {connect} from './database/connect';
import {migrate} from './database/migrate';
import {sweepExpired} from './database/sweepExpired';
import {describeFailure} from './describeFailure';
import type {ServerSettings} from './settings';

const SWEEP_INTERVAL_MS = 10 * 60_000;
const SMTP_TIMEOUT_MS = 10_000;

export interface ServerOptions {
  /** Without one, every receipt is refused. */
  verifyReceipt?: ReceiptVerifier;
  now?: () => number;
  logLevel?: 'info' | 'error' | 'silent';
}

export interface RunningServer {
  url: string;
  stop(): Promise<void>;
}

export async function startServer(
  settings: ServerSettings,
  {verifyReceipt, now = Date.now, logLevel = 'info'}: ServerOptions = {},
): Promise<RunningServer> {
  const mailer = createTransport(
    {
      url: settings.SMTP_URL,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    },
    {from: settings.MAIL_FROM},
  );
  // Only the message: pg hangs its whole connection on such an error.
  const logFailure = (error: unknown): void =>
    api.log.error(describeFailure(error));
  const context: Context = {
    store: connect(settings.DATABASE_URL, logFailure),
    secret: Buffer.from(settings.JWT_SECRET),
    sendMail: mail => mailer.sendMail(mail),
    now,
    verifyReceipt,
  };
  const api = buildApi(context, {
    logger: {level: logLevel},
    trustProxy: settings.TRUST_PROXY,
  });
  const sweeper = setInterval(
    () => sweepExpired(context.store, now()).catch(logFailure),
    SWEEP_INTERVAL_MS,
  );

  async function stop(): Promise<void> {
    clearInterval(sweeper);
    await api.close();
    await context.store.destroy();
    mailer.close();
  }

  try {
    await migrate(context.store);
    const url = await api.listen({port: settings.PORT, host: settings.HOST});
    return {url, stop};
  } catch (error) {
    await stop();
    throw error;
  }
}
