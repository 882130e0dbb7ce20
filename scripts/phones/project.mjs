import {readFileSync} from 'node:fs';
import {dirname, resolve} from 'node:path';
import {fileURLToPath} from 'node:url';

export const root = resolve(dirname(fileURLToPath(import.meta.url)), '../..');
export const inProject = (...parts) => resolve(root, ...parts);
export const read = path => readFileSync(inProject(path), 'utf8');
export const packageJson = JSON.parse(read('package.json'));

export const PLATFORMS = ['android', 'ios'];
