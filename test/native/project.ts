import assert from 'node:assert/strict';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {LANGUAGES} from '../../src/shared/i18n/languages';
import {fonts} from '../../src/shared/ui/theme/typography';
import type {Platform} from './run';

const PROJECTS = {
  android: {
    file: 'android/app/build.gradle',
    entry: 'entryFile = file("../../index.js")',
  },
  ios: {
    file: 'ios/Turnsplit.xcodeproj/project.pbxproj',
    entry: 'export ENTRY_FILE=index.js',
  },
};
const FONT_FILE = /[a-z-]+\/\w+\/(([A-Za-z]+)_\d+(\w+)\.ttf)/g;
const USAGE_KEY = /NS\w+UsageDescription/g;

const read = (path: string): string => readFileSync(path, 'utf8');

function checkInfoPlist(fontFiles: string[]): void {
  const plist = read('ios/Turnsplit/Info.plist');
  for (const file of fontFiles) {
    assert(plist.includes(file), `Info.plist does not list ${file}`);
  }
  const folders = readdirSync('ios/Turnsplit');
  for (const language of LANGUAGES) {
    const folder = folders.find(name => name.startsWith(language));
    const strings = read(`ios/Turnsplit/${folder}/InfoPlist.strings`);
    assert.deepEqual(strings.match(USAGE_KEY), plist.match(USAGE_KEY));
  }
}

/** What a native project must keep in step with the TypeScript. */
export function checkProject(platform: Platform): string {
  const {file, entry} = PROJECTS[platform];
  const project = read(file);
  assert(project.includes(entry), `${file} does not name index.js`);

  const linked = [...project.matchAll(FONT_FILE)];
  assert.deepEqual(
    new Set(linked.map(([, , family, weight]) => `${family}-${weight}`)),
    new Set(Object.values(fonts)),
  );
  for (const [path] of linked) {
    assert(
      existsSync(`node_modules/@expo-google-fonts/${path}`),
      `${path} is missing`,
    );
  }
  if (platform === 'ios') {
    checkInfoPlist(linked.map(([, fontFile]) => fontFile));
  }
  return "the project names index.js and the theme's fonts";
}
