// Each folder, and the folders that it may import from.
const MAY_IMPORT = {
  pages: ['components', 'data', 'logic', 'styles'],
  components: ['styles'],
  data: ['logic'],
  device: ['logic'],
  tools: ['logic'],
  logic: [],
  styles: [],
};
const UNSHIPPED = ['dev', 'e2e', 'test', 'tools'];
const FOLDERS = [...new Set([...Object.keys(MAY_IMPORT), ...UNSHIPPED])];

const zones = [
  ...Object.entries(MAY_IMPORT).map(([target, allowed]) => ({
    target,
    from: FOLDERS.filter(name => name !== target && !allowed.includes(name)),
  })),
  {target: ['App.jsx', 'Routes.jsx'], from: ['device', ...UNSHIPPED]},
  {target: 'index.js', from: UNSHIPPED},
  {target: 'dev', from: 'device'},
];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  env: {es2021: true},
  ignorePatterns: ['!.eslintrc.cjs', 'build/', '/media/', '/test-results/'],
  parser: '@babel/eslint-parser',
  rules: {
    'import/no-restricted-paths': ['error', {zones}],
    'import/extensions': ['error', 'ignorePackages'],
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    {files: ['dev/**', 'e2e/**', 'tools/bench/**'], env: {browser: true}},
    {
      files: ['*.cjs', ...UNSHIPPED.map(name => `${name}/**`)],
      env: {node: true},
    },
    {files: ['test/**'], env: {jest: true}},
  ],
};
