const UNSHIPPED_FOLDER = /^(dev|e2e|test|tools)\//;
const INNERMOST_PACKAGE = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/;

// Lessons are parsed when the app is built, never on the phone.
const PARSERS = [
  'bible-passage-reference-parser',
  'htmlparser2',
  'markdown-it',
  'yaml',
];

/** The package that a bundled file belongs to; undefined for the app's own. */
export const packageOf = source => source.match(INNERMOST_PACKAGE)?.[1];

/** The bundled files and packages that have no place on a phone. */
export function findUnshipped(sources, devPackages) {
  const banned = new Set([...PARSERS, ...devPackages]);
  // Babel's output imports these helpers.
  banned.delete('@babel/runtime');

  return [
    ...sources.filter(source => UNSHIPPED_FOLDER.test(source)),
    ...new Set(sources.map(packageOf).filter(name => banned.has(name))),
  ];
}
