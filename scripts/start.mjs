import {neededNode, nodeIsSupported} from './phones/node-version.mjs';

if (!nodeIsSupported) {
  console.error(
    `Metro needs Node ${neededNode} or later, and this is Node ${process.versions.node}.\n` +
      'Switch to a newer Node, or try the app in a browser with "npm run web".',
  );
  process.exit(1);
}

// Imported late, since the CLI may not load on an older Node.
const {run} = await import('@react-native-community/cli');
process.argv.splice(2, 0, 'start');
await run('react-native');
