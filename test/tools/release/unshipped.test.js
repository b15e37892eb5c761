import {findUnshipped} from '../../../tools/release/unshipped.js';

const DEV_PACKAGES = ['@babel/runtime', '@playwright/test', 'react-native-web'];

test('names each development file, and each parser or development package once', () => {
  const files = [
    'dev/player.js',
    'e2e/touch.js',
    'test/clock.js',
    'tools/lessons/books.js',
  ];
  const packageFiles = [
    'node_modules/markdown-it/index.js',
    'node_modules/markdown-it/lib/parser.js',
    'node_modules/i18n-js/node_modules/yaml/index.js',
    'node_modules/@playwright/test/index.js',
  ];
  expect(findUnshipped([...files, ...packageFiles], DEV_PACKAGES)).toEqual([
    ...files,
    'markdown-it',
    'yaml',
    '@playwright/test',
  ]);
});

test("accepts the app, its libraries and Babel's helpers", () => {
  const sources = [
    'index.js',
    'device/player.js',
    'node_modules/react-native/tools/index.js',
    'node_modules/@babel/runtime/helpers/extends.js',
  ];
  expect(findUnshipped(sources, DEV_PACKAGES)).toEqual([]);
});
