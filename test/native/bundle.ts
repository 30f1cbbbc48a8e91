import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {OUTPUT, run, runTool, type Platform} from './run';

const OUTSIDE_A_RELEASE = /^(dev|test|bench|server)\/|\/__tests__\//;
const MISSING_IN_HERMES =
  /\b(structuredClone\(|toSorted\(|(Object|Map)\.groupBy|Intl\.(RelativeTimeFormat|ListFormat|Segmenter|DisplayNames|Locale)\b|Buffer\.|WebAssembly\.|crypto\.(subtle|randomUUID))/;

const HERMESC_FOLDERS: Record<string, string | undefined> = {
  'linux-x64': 'linux64-bin',
  'darwin-x64': 'osx-bin',
  'darwin-arm64': 'osx-bin',
};

const bundleOf = (platform: Platform): string =>
  join(OUTPUT, platform, 'index.js');

/** Bundles as Gradle and Xcode do, and checks what went in. */
export function checkBundle(platform: Platform): string {
  const bundle = bundleOf(platform);
  runTool('expo', [
    'export:embed',
    ...['--platform', platform],
    ...['--entry-file', 'index.js'],
    ...['--dev', 'false'],
    ...['--minify', 'false'],
    ...['--bundle-output', bundle],
    ...['--sourcemap-output', `${bundle}.map`],
  ]);

  const {sources} = JSON.parse(readFileSync(`${bundle}.map`, 'utf8'));
  const own = (sources as string[])
    .map(source => source.replace(process.cwd(), '').replace(/^\//, ''))
    .filter(source => !source.includes('node_modules/'));
  assert(
    own.includes('src/services/index.ts'),
    'The bundle lacks the real services',
  );
  assert.deepEqual(
    own.filter(source => OUTSIDE_A_RELEASE.test(source)),
    [],
  );

  for (const source of own.filter(path => path.startsWith('src/'))) {
    const missing = MISSING_IN_HERMES.exec(readFileSync(source, 'utf8'));
    assert(!missing, `${source} uses ${missing?.[0]}, which Hermes lacks`);
  }
  return `bundled ${sources.length} modules, none from dev/ or test/`;
}

export function checkBytecode(platform: Platform): string {
  const host = `${process.platform}-${process.arch}`;
  const folder = HERMESC_FOLDERS[host];
  if (!folder) {
    return `NOT compiled: there is no hermesc for ${host}`;
  }
  const bundle = bundleOf(platform);
  run(`node_modules/hermes-compiler/hermesc/${folder}/hermesc`, [
    ...['-emit-binary', '-O', '-w'],
    ...['-out', `${bundle}.hbc`],
    bundle,
  ]);
  return 'compiled with hermesc';
}
