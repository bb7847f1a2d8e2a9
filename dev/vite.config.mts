import path from 'node:path';

import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '..');

// The `.web` extensions select the libraries' own renderer files; the app has none.
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

/** Compiles worklets, as `babel.config.js` does for the phone. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: {
        id: /react-native-(gesture-handler|reanimated)\/.*\.js$|\/src\/.*\.tsx$/,
        code: /worklet|useAnimatedStyle|useDerivedValue/,
      },
      async handler(code, id) {
        const result = await transformAsync(code, {
          filename: id,
          babelrc: false,
          configFile: false,
          parserOpts: { plugins: ['jsx', 'typescript'] },
          plugins: ['react-native-worklets/plugin'],
          sourceMaps: true,
        });
        return result?.code ? { code: result.code, map: result.map } : null;
      },
    },
  };
}

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  plugins: [createWorkletsPlugin()],
  define: { __DEV__: JSON.stringify(mode === 'development'), global: 'globalThis' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
    tsconfigPaths: true,
  },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions: EXTENSIONS },
      plugins: [createWorkletsPlugin()],
      // The widget library imports `TurboModuleRegistry`, which only its Android path uses.
      shimMissingExports: true,
    },
  },
  build: {
    outDir: path.join(PROJECT_DIRECTORY, 'build/preview'),
    emptyOutDir: true,
    rolldownOptions: { shimMissingExports: true },
  },
  server: { host: '127.0.0.1', fs: { allow: [PROJECT_DIRECTORY] } },
}));
