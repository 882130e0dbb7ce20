import {existsSync, readdirSync} from 'node:fs';
import {linkedLibraries} from './cli.mjs';
import {inProject, packageJson, PLATFORMS, read} from './project.mjs';

const isNative = folder =>
  existsSync(inProject(folder, 'android/src/main')) ||
  readdirSync(inProject(folder)).some(file => file.endsWith('.podspec'));

// Autolinking sees only direct dependencies, so a native peer must be one too.
function requiredPeers(name) {
  const {peerDependencies = {}, peerDependenciesMeta = {}} = JSON.parse(
    read(`node_modules/${name}/package.json`),
  );
  return Object.keys(peerDependencies).filter(
    peer => !peerDependenciesMeta[peer]?.optional,
  );
}

export function checkAutolinking() {
  const direct = Object.keys(packageJson.dependencies);
  const linked = linkedLibraries();
  return [...new Set([...direct, ...direct.flatMap(requiredPeers)])]
    .filter(name => name !== 'react-native' && isNative(`node_modules/${name}`))
    .flatMap(name =>
      PLATFORMS.filter(platform => !linked[name]?.platforms[platform]).map(
        platform => `${name} is not autolinked on ${platform}.`,
      ),
    );
}
