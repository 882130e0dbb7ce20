import {execFileSync} from 'node:child_process';
import {inProject, root} from './project.mjs';

export const reactNative = (...args) =>
  execFileSync(
    process.execPath,
    [inProject('node_modules/react-native/cli.js'), ...args],
    {cwd: root, encoding: 'utf8', stdio: 'pipe'},
  );

let linked;

export function linkedLibraries() {
  linked ??= JSON.parse(reactNative('config')).dependencies;
  return linked;
}
