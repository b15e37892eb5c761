const transform = {'\\.[cm]?[jt]sx?$': 'babel-jest'};
const transformOnly = packages => [
  `node_modules/(?!(${packages.join('|')})[^/]*/)`,
];

module.exports = {
  globalSetup: '<rootDir>/tools/ensureLessons.cjs',
  testTimeout: 180000,
  projects: [
    {
      displayName: 'rules',
      setupFiles: ['<rootDir>/test/support/seed.js'],
      testMatch: ['<rootDir>/test/**/*.test.js'],
      transform,
      transformIgnorePatterns: transformOnly([
        'entities',
        'p-limit',
        'yocto-queue',
      ]),
    },
    {
      displayName: 'phone',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/test/**/*.test.jsx'],
      resolver: '<rootDir>/test/support/resolver.cjs',
      transform,
      transformIgnorePatterns: transformOnly([
        '@?react-native',
        '@react-navigation',
        '@gorhom',
        '@reduxjs',
        '@sayem314',
        'immer',
        'react-redux',
        'react-error-boundary',
        'i18n-js',
        'make-plural',
      ]),
    },
  ],
};
