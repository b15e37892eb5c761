import {createParser} from './parser.js';

const {chapters} = createParser('en').translation_info('kjv');

/** How many verses a chapter has in the King James, or 0 if there is no such chapter. */
export const versesInChapter = (book, chapter) =>
  chapters[book]?.[chapter - 1] ?? 0;

export const hasOneChapter = book => chapters[book]?.length === 1;
