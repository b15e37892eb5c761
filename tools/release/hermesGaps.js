// What Chromium or Node has and the phone lacks, so that no other test would
// notice. Read from this Hermes release's PredefinedStrings.def and Promise
// script, less the globals that React Native adds in Libraries/Core.
export const HERMES_VERSION = '250829098.0.17';

export const MISSING_GLOBALS = [
  'AsyncDisposableStack',
  'Atomics',
  'Buffer',
  'CompressionStream',
  'DecompressionStream',
  'DisposableStack',
  'DOMException',
  'FinalizationRegistry',
  'Float16Array',
  'Iterator',
  'MessageChannel',
  'ReadableStream',
  'SharedArrayBuffer',
  'Temporal',
  'TextDecoder',
  'WebAssembly',
  'crypto',
  'document',
  'localStorage',
  'structuredClone',
];

export const MISSING_STATICS = {
  AbortSignal: ['abort', 'any', 'timeout'],
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  JSON: ['isRawJSON', 'rawJSON'],
  Map: ['groupBy'],
  Math: ['f16round', 'sumPrecise'],
  Object: ['groupBy'],
  RegExp: ['escape'],
  Symbol: ['asyncDispose', 'dispose', 'species', 'unscopables'],
  Uint8Array: ['fromBase64', 'fromHex'],
  URL: ['canParse', 'parse'],
};

export const MISSING_METHODS = [
  'formatRange',
  'formatRangeToParts',
  'getOrInsert',
  'getOrInsertComputed',
  'throwIfAborted',
  'toBase64',
  'toHex',
  'toSorted',
];

// Arrays have most of these; an iterator has none.
export const MISSING_ON_ITERATORS = [
  'drop',
  'every',
  'filter',
  'find',
  'flatMap',
  'forEach',
  'map',
  'reduce',
  'some',
  'take',
  'toArray',
];
