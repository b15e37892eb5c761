const resolveWorklets = require('react-native-worklets/jest/resolver');

// Metro prefers each package's `react-native` field. The bottom sheet hangs under Jest without it.
module.exports = (request, options) =>
  resolveWorklets(request, {
    ...options,
    packageFilter: manifest =>
      typeof manifest['react-native'] === 'string'
        ? {...manifest, main: manifest['react-native']}
        : manifest,
  });
