/** Finds the book or chapter that a citation leaves out, where the links before it make that certain. */
export function createContextReader() {
  return function placeOf(text, citation, links) {
    const places = links
      .flatMap(link => link.passages)
      .flatMap(({book, from, to}) =>
        citation.lacks === 'book'
          ? [{book}]
          : [from, to].map(({chapter}) => ({book, chapter})),
      );
    const [first] = places;
    return places.every(
      ({book, chapter}) => book === first.book && chapter === first.chapter,
    )
      ? first
      : undefined;
  };
}
