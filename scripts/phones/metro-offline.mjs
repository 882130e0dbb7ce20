// Preloaded into Metro, which would otherwise look for a newer React Native
// and download its debugger on every start.
import {createRequire} from 'node:module';

const require = createRequire(import.meta.url);
const fromMiddleware = createRequire(
  require.resolve('@react-native/dev-middleware'),
);

delete fromMiddleware('./utils/DefaultToolLauncher').default
  .prepareDebuggerShell;
global.fetch = () => Promise.reject(new Error('This check runs offline.'));
