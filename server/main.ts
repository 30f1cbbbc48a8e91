import {describeFailure} from './describeFailure';
import {readSettings} from './settings';
import {startServer} from './startServer';

async function main(): Promise<void> {
  const server = await startServer(readSettings(process.env));
  process.once('SIGINT', server.stop).once('SIGTERM', server.stop);
}

main().catch((error: unknown) => {
  console.error(`The server cannot start: ${describeFailure(error)}`);
  process.exitCode = 1;
});
