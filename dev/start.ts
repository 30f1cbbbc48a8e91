import {startDevApi} from './api';
import {runExpo} from './expo';

async function main(): Promise<void> {
  const port = process.env.PORT ?? '8081';
  const api = await startDevApi();
  const bundler = runExpo(['start', '--web', '--localhost', '--port', port], {
    EXPO_PUBLIC_API_URL: api?.url ?? '',
  });
  console.log(`Turnsplit is at http://localhost:${port}`);

  for (const signal of ['SIGINT', 'SIGTERM'] as const) {
    process.on(signal, () => bundler.kill(signal));
  }
  bundler.on('exit', async code => {
    await api?.stop();
    process.exit(code ?? 0);
  });
}

main();
