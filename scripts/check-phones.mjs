import {checkAutolinking} from './phones/autolinking.mjs';
import {checkBackup} from './phones/backup.mjs';
import {checkBundles} from './phones/bundles.mjs';
import {checkFonts} from './phones/fonts.mjs';
import {checkLanguages} from './phones/languages.mjs';
import {checkMetro} from './phones/metro.mjs';
import {checkPermissions} from './phones/permissions.mjs';
import {checkSigning, checkVersion} from './phones/release.mjs';

// Each check returns a list of problems.
const CHECKS = {
  permissions: checkPermissions,
  backup: checkBackup,
  fonts: checkFonts,
  languages: checkLanguages,
  signing: checkSigning,
  version: checkVersion,
  autolinking: checkAutolinking,
  bundles: checkBundles,
  metro: checkMetro,
};

async function problemsOf(name) {
  try {
    return await CHECKS[name]();
  } catch (error) {
    return [error.message];
  }
}

const known = Object.keys(CHECKS);
const asked = process.argv.slice(2);
const unknown = asked.find(name => !known.includes(name));
if (unknown !== undefined) {
  console.error(`No check is named "${unknown}". Try: ${known.join(', ')}.`);
  process.exit(2);
}

for (const name of asked.length > 0 ? asked : known) {
  const problems = await problemsOf(name);
  console.log(`${problems.length > 0 ? 'FAIL' : 'ok  '} ${name}`);
  for (const problem of problems) {
    console.log(problem.trim().replace(/^/gm, '     '));
    process.exitCode = 1;
  }
}
