/** The Day Reader, as a test sees and touches it. */
export function createReader(page, app) {
  const blocks = app.part(/^dayReader\.block\./);
  const scroll = app.part('dayReader.scroll');

  const reader = {
    blocks,
    date: app.part('dayReader.header.date'),
    title: app.part('dayReader.header.title'),
    boxes: app.part(/^dayReader\.answer\..*\.input$/),
    statuses: app.part(/^dayReader\.answer\..*\.status$/),
    toolbar: app.part('dayReader.toolbar'),

    offset: () => scroll.evaluate(element => element.scrollTop),
    async scrollTo(y) {
      await app.waitForRender();
      await scroll.evaluate((element, top) => (element.scrollTop = top), y);
    },

    async answer(index, text) {
      await app.waitForRender();
      await reader.boxes.nth(index).tap();
      await page.keyboard.insertText(text);
    },

    /** The words `from` to `to` of a block, counted from 0. */
    words: async (block, from, to = from) =>
      (await block.textContent())
        .split(' ')
        .slice(from, to + 1)
        .join(' '),

    /** A point on a word of a block. */
    pointAt: (block, wordIndex) =>
      block.evaluate((element, index) => {
        let at = [...element.textContent.matchAll(/[^ ]+/g)].at(index).index;
        const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
        while (at >= walker.nextNode().length) {
          at -= walker.currentNode.length;
        }
        const range = new Range();
        range.setStart(walker.currentNode, at);
        range.setEnd(walker.currentNode, at + 1);
        const {x, y, width, height} = range.getBoundingClientRect();
        return {x: x + width / 2, y: y + height / 2};
      }, wordIndex),

    async select(block, from, to) {
      await block.evaluate(element => {
        element.style.scrollMarginTop = '80px';
        element.scrollIntoView();
      });
      await app.fingers.longPress(
        await reader.pointAt(block, from),
        to === undefined ? undefined : await reader.pointAt(block, to),
      );
      await reader.toolbar.waitFor();
    },
    async highlight(block, from, to, color) {
      await reader.select(block, from, to);
      await app.part(`dayReader.toolbar.${color}`).tap();
    },
  };
  return reader;
}
