import * as en from 'bible-passage-reference-parser/cjs/en_bcv_parser.js';
import * as es from 'bible-passage-reference-parser/cjs/es_bcv_parser.js';
import * as pt from 'bible-passage-reference-parser/cjs/pt_bcv_parser.js';

const BUILDS = {en, es, pt};

/** The reference parser for a language, numbered as the King James is. */
export function createParser(language) {
  // Node puts these builds' exports under `default`, and Babel does not.
  const {bcv_parser: Parser} = BUILDS[language].default ?? BUILDS[language];
  return new Parser().set_options({versification_system: 'kjv'});
}
