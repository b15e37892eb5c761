import {AxeBuilder} from '@axe-core/playwright';
import {expect, test} from './support/app.js';
import {tour} from './support/tour.js';

test.use({contextOptions: {reducedMotion: 'reduce'}});

for (const theme of ['light', 'dark']) {
  test(`axe finds no violation in the ${theme} theme`, async ({
    app,
    reader,
    page,
  }) => {
    test.slow();
    await app.seed({settings: {theme}});
    await tour({app, reader, page}, async name => {
      const {violations} = await new AxeBuilder({page})
        .setLegacyMode()
        .options({iframes: false})
        .analyze();
      expect
        .soft(
          violations.map(({id, nodes}) => `${id}: ${nodes[0].html}`),
          name,
        )
        .toEqual([]);
    });
  });
}

/** The texts that leave the screen sideways, overflow their own box, or lie on a neighbour. */
function findMisfits() {
  const root =
    document.querySelector('[role=dialog]') ?? document.querySelector('#app');
  const scrollerOf = element =>
    element &&
    (getComputedStyle(element).overflowY === 'auto'
      ? element
      : scrollerOf(element.parentElement));
  const texts = [...root.querySelectorAll('[dir=auto]')]
    .filter(
      element =>
        element.checkVisibility({opacityProperty: true}) &&
        !element.parentElement.closest('[aria-hidden=true]'),
    )
    .map(element => ({
      element,
      box: element.getBoundingClientRect(),
      scroller: scrollerOf(element.parentElement),
    }));
  const collide = (a, b) =>
    a !== b &&
    a.scroller === b.scroller &&
    Math.min(a.box.right, b.box.right) - Math.max(a.box.left, b.box.left) > 1 &&
    Math.min(a.box.bottom, b.box.bottom) - Math.max(a.box.top, b.box.top) > 1;
  return texts
    .filter(
      text =>
        text.box.left < 0 ||
        text.box.right > innerWidth ||
        text.element.scrollWidth > text.element.clientWidth + 1 ||
        texts.some(other => collide(text, other)),
    )
    .map(text => text.element.textContent);
}

for (const [shape, width, height] of [
  ['a small phone', 320, 568],
  ['a phone on its side', 740, 360],
  ['a tablet', 1024, 1366],
]) {
  test(`nothing clips or overlaps on ${shape}, in Portuguese at 28 pt`, async ({
    app,
    reader,
    page,
  }) => {
    await page.setViewportSize({width, height});
    await app.seed({settings: {language: 'pt', textSizePt: 28}});
    await tour({app, reader, page}, async name =>
      expect.soft(await page.evaluate(findMisfits), name).toEqual([]),
    );
  });
}

test('a sheet holds the focus, and gives it back', async ({app, page}) => {
  await app.launch();
  const link = page.getByRole('link').first();
  await link.tap();
  for (let presses = 0; presses < 5; presses++) {
    await page.keyboard.press('Tab');
    await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
  }
  await app.pressBack();
  await expect(link).toBeFocused();
});
