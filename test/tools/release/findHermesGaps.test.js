import fc from 'fast-check';
import hermes from 'hermes-compiler/package.json';
import {findHermesGaps} from '../../../tools/release/findHermesGaps.js';
import {
  HERMES_VERSION,
  MISSING_GLOBALS,
} from '../../../tools/release/hermesGaps.js';

test('the list of gaps was read from the installed Hermes', () => {
  expect(HERMES_VERSION).toBe(hermes.version);
});

test.each([
  ['days.toSorted(byDate)', '.toSorted()'],
  ['days?.toSorted()', '.toSorted()'],
  ["days['toSorted']()", '.toSorted()'],
  ['Object.groupBy(days, week)', 'Object.groupBy'],
  ['new Intl.Segmenter("pt")', 'Intl.Segmenter'],
  ['new globalThis.Intl.PluralRules()', 'Intl.PluralRules'],
  ['const {ListFormat, ...rest} = Intl', 'Intl.ListFormat'],
  ['new Intl.DateTimeFormat().formatRange(a, b)', '.formatRange()'],
  ['<Text>{structuredClone(day)}</Text>', 'structuredClone'],
  ['global.crypto.randomUUID()', 'crypto'],
  ['fetch(url, {signal: AbortSignal.timeout(1)})', 'AbortSignal.timeout'],
  ['weeks.values().map(title)', '.map() on an iterator'],
  ['text.matchAll(word).toArray()', '.toArray() on an iterator'],
])('finds the gap in %s', (code, feature) => {
  expect(findHermesGaps(`\n${code}`)).toEqual([{line: 2, feature}]);
});

test.each([
  'Object.values(weeks).map(title)',
  '[...weeks.values()].map(title)',
  'days.toReversed().findLast(Boolean).at(-1)',
  'new Intl.DateTimeFormat("es").format(date)',
  'const day = {document: 1}; day.document; day[toSorted]',
  '"Object.groupBy" // structuredClone',
])('accepts %s', code => {
  expect(findHermesGaps(code)).toEqual([]);
});

test('a missing global counts only when the file does not define the name', () => {
  const definitions = fc.constantFrom(
    name => `import {${name}} from './own.js';`,
    name => `const ${name} = 1;`,
    name => `function ${name}() {}`,
  );
  fc.assert(
    fc.property(
      fc.constantFrom(...MISSING_GLOBALS),
      definitions,
      (name, define) => {
        expect(findHermesGaps(`use(${name});`)).toHaveLength(1);
        expect(findHermesGaps(`${define(name)} use(${name});`)).toEqual([]);
      },
    ),
    {seed: 1711, numRuns: 40},
  );
});
