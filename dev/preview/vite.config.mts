import {transformAsync} from '@babel/core';
import {defineConfig, type Plugin} from 'vite';

// The `.web` files are the libraries' own. The app has none.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
const moduleTypes = {'.js': 'jsx'} as const;
const define = {__DEV__: 'false', global: 'globalThis'};

/** Does for Vite what babel.config.js does for Metro. */
const worklets: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: [
        /\/src\/components\/.*\.tsx$/,
        /react-native-(reanimated|gesture-handler)\/.*\.js$/,
      ],
      code: /worklet|useAnimated|useDerivedValue/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        sourceMaps: true,
        parserOpts: {plugins: ['jsx', 'typescript']},
        plugins: ['react-native-worklets/plugin'],
      });
      return {code: result?.code ?? code, map: result?.map};
    },
  },
};

export default defineConfig({
  root: import.meta.dirname,
  clearScreen: false,
  define,
  plugins: [worklets],
  resolve: {alias: {'react-native': 'react-native-web'}, extensions},
  optimizeDeps: {
    rolldownOptions: {
      moduleTypes,
      plugins: [worklets],
      resolve: {extensions},
      transform: {define},
    },
  },
  server: {host: '127.0.0.1', port: 5173, strictPort: true},
  build: {
    outDir: '../../build/preview',
    emptyOutDir: true,
    minify: false,
    rolldownOptions: {moduleTypes},
  },
});
