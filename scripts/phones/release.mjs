import {appGradle, xcodeProject} from './native-files.mjs';
import {packageJson} from './project.mjs';

export function checkSigning() {
  const outsideDebug = appGradle().replace(/\bdebug\s*\{[^}]*\}/g, '');
  const problems = [];
  if (/debug/i.test(outsideDebug)) {
    problems.push(
      'app/build.gradle refers to "debug" outside its debug blocks.',
    );
  }
  for (const field of [
    'storeFile',
    'storePassword',
    'keyAlias',
    'keyPassword',
  ]) {
    if (!new RegExp(`${field} .*project\\.property\\(`).test(outsideDebug)) {
      problems.push(`The release ${field} is not read from a Gradle property.`);
    }
  }
  return problems;
}

export function checkVersion() {
  const versions = xcodeProject().match(/(?<=MARKETING_VERSION = )[^;]+/g);
  return versions?.every(version => version === packageJson.version)
    ? []
    : [`Xcode's MARKETING_VERSION is not ${packageJson.version}.`];
}
