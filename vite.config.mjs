import {transformAsync} from '@babel/core';
import {defineConfig} from 'vite';

const EXTENSIONS = ['.js', '.jsx', '.mjs', '.json'];
const WITH_WORKLETS =
  /react-native-(reanimated|worklets|gesture-handler|reorderable-list)\/.*\.js$/;

// Without this, dragging fails silently.
const worklets = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: WITH_WORKLETS,
      code: /worklet|useAnimated|useDerivedValue|runOnUI|Gesture\./,
    },
    handler: (code, filename) =>
      transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        parserOpts: {plugins: ['jsx']},
        plugins: [
          [
            'react-native-worklets/plugin',
            {omitNativeOnlyData: true, substituteWebPlatformChecks: true},
          ],
        ],
      }).then(result => ({code: result.code, map: null})),
  },
};

// One bundle, as on a phone: once it has loaded, nothing needs the server.
export default defineConfig({
  root: 'web',
  plugins: [worklets],
  define: {__DEV__: 'false', global: 'globalThis', 'process.env': '{}'},
  resolve: {
    alias: {'react-native': 'react-native-web'},
    extensions: [...EXTENSIONS.map(ending => `.web${ending}`), ...EXTENSIONS],
  },
  build: {
    outDir: '../build/web',
    emptyOutDir: true,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      moduleTypes: {'.js': 'jsx'},
      checks: {moduleLevelDirective: false, pluginTimings: false},
    },
  },
});
