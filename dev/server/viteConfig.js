import path from 'node:path';
import {mediaPlugin} from './mediaPlugin.js';
import {workletsPlugin} from './workletsPlugin.js';

// Libraries keep their browser code in .web.js files. The app has none.
const extensions = ['.web.js', '.mjs', '.js', '.jsx', '.json'];

/** How the page in `root` is served or built. `lessons` is a folder written by `npm run lessons`. */
export function viteConfig({root = 'dev', lessons, isProduction, outDir}) {
  const define = {
    __DEV__: String(!isProduction),
    global: 'globalThis',
    'process.env.JEST_WORKER_ID': 'undefined',
  };
  return {
    configFile: false,
    root: path.resolve(root),
    publicDir: path.resolve(lessons),
    appType: 'mpa',
    define,
    // Default imports of CommonJS packages then work as they do under Metro.
    legacy: {inconsistentCjsInterop: true},
    plugins: [workletsPlugin(), mediaPlugin()],
    resolve: {alias: {'react-native': 'react-native-web'}, extensions},
    optimizeDeps: {
      rolldownOptions: {
        plugins: [workletsPlugin()],
        resolve: {extensions},
        transform: {define},
      },
    },
    build: {
      outDir: outDir && path.resolve(outDir),
      emptyOutDir: true,
      chunkSizeWarningLimit: 4000,
    },
  };
}
