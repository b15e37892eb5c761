const {getDefaultConfig} = require('@react-native/metro-config');
const {mediaHost} = require('./app.json');
const {readMediaHost} = require('./logic/mediaHost.js');
const ensureLessons = require('./tools/ensureLessons.cjs');

// Xcode and Gradle start Metro directly, so this is the one place that every phone build passes.
ensureLessons();
readMediaHost(mediaHost);

module.exports = getDefaultConfig(__dirname);
