import {createLinker} from '../../../../tools/lessons/references/linker.js';

export const LINKERS = {
  en: createLinker('en'),
  es: createLinker('es'),
  pt: createLinker('pt'),
};

/** What each link of a text opens, separated by spaces. */
export const opened = (language, text) =>
  LINKERS[language](text)
    .links.map(link => link.osis)
    .join(' ');

export const labels = (language, text) =>
  LINKERS[language](text).links.map(({start, end}) => text.slice(start, end));

export const warnings = (language, text) =>
  LINKERS[language](text).unlinked.map(({start, end, reason}) => [
    text.slice(start, end),
    reason,
  ]);
