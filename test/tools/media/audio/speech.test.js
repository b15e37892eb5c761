import fc from 'fast-check';
import {createLinker} from '../../../../tools/lessons/references/linker.js';
import {describeReference} from '../../../../tools/lessons/scripture/describeReference.js';
import {speechOf} from '../../../../tools/media/audio/speech.js';

function say(language, text) {
  const {links} = createLinker(language)(text);
  const refs = links.map(link => describeReference(link.passages, language));
  const block = {text, refs: links.map((link, refId) => ({...link, refId}))};
  return speechOf({language, blocks: [block], refs}).script.trim();
}

test.each`
  language | written                         | spoken
  ${'en'}  | ${'1 Cor. 10:5–22'}             | ${'First Corinthians, chapter 10, verses 5 to 22'}
  ${'en'}  | ${'Mark 5:6, 22, 33; 6:1'}      | ${'Mark, chapter 5, verses 6, 22, and 33; chapter 6, verse 1'}
  ${'en'}  | ${'Mark 4:35–5:2'}              | ${'Mark, chapter 4, verse 35, to chapter 5, verse 2'}
  ${'en'}  | ${'See Gen. 1–3 (Ps. 23:1).'}   | ${'See Genesis, chapters 1 to 3 (Psalm 23, verse 1).'}
  ${'en'}  | ${'Read 3 John 2, 3.'}          | ${'Read Third John, verses 2 and 3.'}
  ${'en'}  | ${'Read Mark 2 (vv. 4–7).'}     | ${'Read Mark, chapter 2 (verses 4 to 7).'}
  ${'en'}  | ${'the 12th chapter of Romans'} | ${'the 12th chapter of Romans'}
  ${'es'}  | ${'1 Cor. 10: 5-22'}            | ${'Primera de Corintios, capítulo 10, versículos 5 al 22'}
  ${'es'}  | ${'2 Rey. 1: 8, 9'}             | ${'Segundo de Reyes, capítulo 1, versículos 8 y 9'}
  ${'es'}  | ${'Lee el cap. 4 de 1 Juan.'}   | ${'Lee el capítulo 4 de Primera de Juan.'}
  ${'pt'}  | ${'1Co 10:5-22'}                | ${'Primeira Coríntios, capítulo 10, versículos 5 a 22'}
  ${'pt'}  | ${'2Rs 1:8, 9'}                 | ${'Segundo Reis, capítulo 1, versículos 8 e 9'}
`('reads $written in $language', ({language, written, spoken}) => {
  expect(say(language, written)).toBe(spoken);
});

test.each([
  ['en', 'en-us'],
  ['es', 'es-419'],
  ['pt', 'pt-br'],
])('speaks %s with the voice %s', (language, voice) => {
  expect(speechOf({language, blocks: []}).args).toContain(voice);
});

test('reads the title, captions and list numbers, and no bullets or dividers', () => {
  const blocks = [
    {type: 'quote', caption: 'Memory Text', text: 'Come.'},
    {type: 'divider', text: ''},
    {type: 'listItem', marker: '1.', text: 'Pray.'},
    {type: 'listItem', marker: '•', text: 'Sing.'},
  ];
  expect(speechOf({language: 'en', title: 'Rest', blocks}).script).toBe(
    'Rest\n\nMemory Text\n\nCome.\n\n1. Pray.\n\nSing.\n',
  );
});

test('no text becomes an option, phonemes or a command, and no word is lost', () => {
  const unit = fc.constantFrom(
    '[',
    ']',
    '[[',
    '\u0001',
    '\0',
    '-w',
    '-m',
    '<b>',
    'fé',
  );
  const {args} = speechOf({language: 'en', blocks: []});
  expect(args).not.toContain('-m');
  fc.assert(
    fc.property(fc.string({unit}), fc.string({unit}), (title, text) => {
      const speech = speechOf({language: 'en', title, blocks: [{text}]});
      expect(speech.args).toEqual(args);
      expect(speech.script).not.toMatch(/\[|(?!\n)\p{Cc}/u);
      expect(speech.script.match(/\p{L}+/gu)).toEqual(
        `${title} ${text}`.match(/\p{L}+/gu),
      );
    }),
    {seed: 5},
  );
});
