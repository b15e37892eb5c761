/** Why something that looks like a reference was left unlinked. */
export const REASONS = {
  book: 'its book is not certain',
  chapter: 'its chapter is not certain',
  bookNumber: 'the number of its book is not certain',
  count: 'the number may be a count and not a chapter',
  chaptersOrVerses: 'the numbers may be chapters or verses',
  unreadable: 'its numbers cannot be read',
  missing: 'the Bible has no such passage',
};
