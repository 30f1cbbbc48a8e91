import {runExpo} from './expo';

runExpo(['export', '--platform', 'web', '--output-dir', 'build/web']).on(
  'exit',
  code => process.exit(code ?? 1),
);
