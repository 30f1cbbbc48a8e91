import {rmSync} from 'node:fs';
import {checkBundle, checkBytecode} from './bundle';
import {checkAutolinking, checkCodegen} from './linking';
import {checkProject} from './project';
import {OUTPUT} from './run';

const CHECKS = [
  checkProject,
  checkAutolinking,
  checkCodegen,
  checkBundle,
  checkBytecode,
];

rmSync(OUTPUT, {recursive: true, force: true});
for (const platform of ['android', 'ios'] as const) {
  for (const check of CHECKS) {
    console.log(`${platform}: ${check(platform)}`);
  }
}
