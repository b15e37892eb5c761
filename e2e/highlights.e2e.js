import {expect, test} from './support/app.js';
import {centreOf} from './support/fingers.js';
import {lessonsWithToday} from './support/lessons.js';
import {textIn} from './support/looks.js';

test('pink replaces green only in the overlap, and Remove takes what it touches', async ({
  app,
  reader,
}) => {
  await app.launch();
  const block = reader.blocks.first();
  await reader.select(block, 1, 9);
  await app.button('Green').tap();
  expect(await textIn(block, 'green')).toBe(await reader.words(block, 1, 9));
  await reader.select(block, 12, 6);
  await app.button('Pink').tap();

  await app.relaunch();
  expect(await textIn(block, 'green')).toBe(await reader.words(block, 1, 5));
  expect(await textIn(block, 'pink')).toBe(await reader.words(block, 6, 12));

  await reader.select(block, 8);
  await app.button('Remove').tap();
  await app.relaunch();
  expect(await textIn(block, 'pink')).toBe('');
  expect(await textIn(block, 'green')).toBe(await reader.words(block, 1, 5));
});

test('any kind of block can be highlighted, across links, italics and line breaks', async ({
  app,
  reader,
}) => {
  const line = 'John 3:16 says _so much_ here';
  await app.useLessons(
    lessonsWithToday(
      `### ${line}`,
      `> ${line}`,
      `- ${line}`,
      `\`${line}\``,
      line.replace('says ', 'says\\\n'),
      `${line} | ${line}\n--|--`,
    ),
  );
  await app.launch();
  await expect(reader.blocks).toHaveCount(7);
  for (const block of await reader.blocks.all()) {
    await reader.highlight(block, 0, -2, 'yellow');
    expect(await textIn(block, 'yellow')).toMatch(/^John 3:16 says\sso much$/);
  }
  await expect(app.part('verseSheet')).toHaveCount(0);
});

test('the handles move the ends of the selection, and can cross', async ({
  app,
  reader,
}) => {
  await app.launch();
  const block = reader.blocks.first();
  async function dragHandle(name, word) {
    const {x, y} = await reader.pointAt(block, word);
    const lean = name === 'start' ? -12 : 12;
    await app.fingers.drag(
      await centreOf(app.part(`dayReader.handle.${name}`)),
      {x: x + lean + 4, y: y + 16},
    );
  }
  await reader.select(block, 9);
  await dragHandle('start', 2);
  await dragHandle('end', 10);
  await dragHandle('start', 15);
  await app.button('Blue').tap();
  expect(await textIn(block, 'blue')).toBe(await reader.words(block, 10, 15));
});

test('a tap elsewhere, Back and a pinch each clear the selection', async ({
  app,
  reader,
}) => {
  await app.launch();
  for (const clear of [
    () => app.fingers.tap({x: 8, y: 600}),
    app.pressBack,
    () => app.fingers.pinch({x: 195, y: 600}, 100, 180),
  ]) {
    await reader.select(reader.blocks.first(), 2, 4);
    await clear();
    await expect(reader.toolbar).toBeHidden();
  }
  expect(await app.stored('highlights/')).toEqual([]);
});

test('dragging to the edge scrolls, and the toolbar stays on screen and off the selection', async ({
  app,
  reader,
  page,
}) => {
  await page.setViewportSize({width: 320, height: 568});
  await app.seed({settings: {textSizePt: 28, language: 'pt'}});
  await app.launch();
  const block = reader.blocks.first();
  const area = await app.part('dayReader.scroll').boundingBox();
  await app.fingers.longPress(
    await reader.pointAt(block, 0),
    {x: 300, y: area.y + area.height - 10},
    () => expect.poll(reader.offset).toBeGreaterThan(300),
  );

  for (const offset of [0, 200, 700]) {
    await reader.scrollTo(offset);
    await expect(reader.toolbar).toBeInViewport({ratio: 1});
    await expect(async () => {
      const toolbar = await reader.toolbar.boundingBox();
      const first = await app
        .part('dayReader.wash.selection')
        .first()
        .boundingBox();
      const last = await app
        .part('dayReader.wash.selection')
        .last()
        .boundingBox();
      const isAbove = toolbar.y + toolbar.height <= Math.max(first.y, area.y);
      expect(isAbove || toolbar.y >= last.y + last.height).toBe(true);
    }).toPass({timeout: 5000});
  }
  await reader.scrollTo(200);
  await app.button('Verde').tap();
  expect((await textIn(block, 'green')).length).toBeGreaterThan(200);
});
