const {execFileSync} = require('node:child_process');
const {getDefaultConfig} = require('@react-native/metro-config');

// Xcode and Gradle start Metro directly, so this is the one place every phone build passes.
execFileSync(process.execPath, ['tools/lessons/cli.js'], {
  cwd: __dirname,
  stdio: 'inherit',
});

module.exports = getDefaultConfig(__dirname);
