import {spaceAddedWords} from '../../../tools/bibles/addedWords.js';
import {verseText} from '../../../tools/bibles/markup.js';

// React Native's Babel preset cannot transform `export * as`, so Node itself
// loads the real parser.
jest.mock('htmlparser2', () =>
  process.getBuiltinModule('module').createRequire(__filename)('htmlparser2'),
);

const withAdded = text =>
  text.replace(/\{(.*?)\}/g, '<transChange type="added">$1</transChange>');

test.each([
  ['¶ <w lemma="strong:G2424">Jesus</w>  wept. <div eID="a"/>', 'Jesus wept.'],
  ['light.<note><reference>1.4 </reference>Heb. lamp</note>', 'light.'],
  ['<title type="psalm">A Psalm.</title> O sing', 'O sing'],
  ['<q who="Jesus"><w>shall more be give</w>n.</q>', 'shall more be given.'],
  ['the <divineName><w>Lord’s</w></divineName>', 'the LORD’s'],
  ['And the \\nd <w>LORD</w></divineName> spake', 'And the LORD spake'],
  [withAdded('Father: {[but] he}'), 'Father: but he'],
])('%s reads as "%s"', (markup, text) => {
  expect(verseText(markup)).toBe(text);
});

test.each([
  ['<w>Gracia</w>{sea}<w>á vosotros</w>', 'Gracia sea á vosotros'],
  ['<w>para matar</w>{lo}.', 'para matarlo.'],
  ['Dígan{lo}los redimidos', 'Díganlo los redimidos'],
  ['y no{lo}hizo', 'y no lo hizo'],
  ['y dejaban{la cría}, porque', 'y dejaban la cría, porque'],
  ['él {les} dijo: ¿{Es} así?', 'él les dijo: ¿Es así?'],
])('the added words of %s are spaced as "%s"', (markup, text) => {
  expect(verseText(withAdded(markup), spaceAddedWords)).toBe(text);
});
