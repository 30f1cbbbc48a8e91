import assert from 'node:assert/strict';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {dependencies} from '../../package.json';
import {OUTPUT, runTool, type Platform} from './run';

const nativeLibraries = Object.keys(dependencies).filter(name =>
  existsSync(`node_modules/${name}/android/build.gradle`),
);

export function checkAutolinking(platform: Platform): string {
  const ask = (command: string, target: string) =>
    JSON.parse(
      runTool('expo-modules-autolinking', [
        command,
        '--json',
        '--platform',
        target,
      ]),
    );

  const {modules} = ask('resolve', platform === 'ios' ? 'apple' : platform);
  const linked = [
    ...Object.keys(ask('react-native-config', platform).dependencies),
    ...modules.map(({packageName}: {packageName: string}) => packageName),
  ];
  for (const name of nativeLibraries) {
    assert(linked.includes(name), `${name} is not linked`);
  }
  assert.deepEqual(ask('verify', platform).duplicates, []);
  return `linked ${nativeLibraries.length} native libraries`;
}

export function checkCodegen(platform: Platform): string {
  const output = join(OUTPUT, platform, 'codegen');
  runTool('react-native', [
    'codegen',
    '--platform',
    platform,
    '--outputPath',
    output,
  ]);

  const generated = readdirSync(output, {recursive: true}).join('\n');
  const specs = nativeLibraries.flatMap(
    name =>
      JSON.parse(readFileSync(`node_modules/${name}/package.json`, 'utf8'))
        .codegenConfig ?? [],
  );
  const wanted = specs.filter(spec => !spec.includesGeneratedCode);
  for (const {name} of wanted) {
    assert(generated.includes(name), `Codegen made nothing for ${name}`);
  }
  return `generated ${wanted.length} native specs`;
}
