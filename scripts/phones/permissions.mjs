import {existsSync} from 'node:fs';
import {join} from 'node:path';
import {linkedLibraries} from './cli.mjs';
import {androidManifest, readXml} from './native-files.mjs';

const FORBIDDEN = /\.(INTERNET|\w+_EXTERNAL_STORAGE|READ_MEDIA_\w+)$/;

const permissionsOf = manifest =>
  ['uses-permission', 'uses-permission-sdk-23'].flatMap(tag =>
    (manifest[tag] ?? []).map(entry => ({
      tag,
      name: entry['android:name'],
      removed: entry['tools:node'] === 'remove',
    })),
  );

const libraryManifests = () =>
  Object.values(linkedLibraries())
    .filter(library => library.platforms.android)
    .flatMap(({name, platforms}) =>
      ['release', 'main']
        .map(variant =>
          join(
            platforms.android.sourceDir,
            'src',
            variant,
            'AndroidManifest.xml',
          ),
        )
        .filter(path => existsSync(path))
        .map(path => [name, readXml(path).manifest]),
    );

export function checkPermissions() {
  // In the merger's order: a removal holds for the manifests after it.
  const manifests = [
    ['the release manifest', androidManifest('release')],
    ['the main manifest', androidManifest()],
    ...libraryManifests(),
  ];
  const removals = new Set();
  const problems = [];
  for (const [source, manifest] of manifests) {
    for (const {tag, name, removed} of permissionsOf(manifest)) {
      const key = `${tag} ${name}`;
      if (removed) {
        removals.add(key);
      } else if (FORBIDDEN.test(name) && !removals.has(key)) {
        problems.push(`${name} reaches the release from ${source}.`);
      }
    }
  }
  return problems;
}
