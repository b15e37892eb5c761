import en from 'bible-passage-reference-parser/cjs/en_bcv_parser.js';
import es from 'bible-passage-reference-parser/cjs/es_bcv_parser.js';
import pt from 'bible-passage-reference-parser/cjs/pt_bcv_parser.js';

const PARSERS = {en, es, pt};

/** The reference parser for a language, numbered as the King James is. */
export function createParser(language) {
  return new PARSERS[language].bcv_parser().set_options({
    versification_system: 'kjv',
  });
}
