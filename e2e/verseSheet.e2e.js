import {expect, test} from './support/app.js';
import {centreOf} from './support/fingers.js';
import {lessonsWithToday} from './support/lessons.js';

const WAYS_TO_CLOSE = {
  'its button': app => app.button('Close').tap(),
  'the backdrop': app => app.fingers.tap({x: 200, y: 120}),
  Back: app => app.pressBack(),
  async 'a drag'(app) {
    const from = await centreOf(app.part('verseSheet.header'));
    await app.fingers.drag(from, {x: from.x, y: 840});
  },
};

for (const [way, close] of Object.entries(WAYS_TO_CLOSE)) {
  test(`a verse opens offline, and ${way} closes it to the same place`, async ({
    app,
    reader,
    page,
  }) => {
    await app.launch();
    await app.setOffline(true);
    await reader.scrollTo(200);
    await page.getByRole('link', {name: 'Gen. 2:2, 3'}).tap();

    const sheet = page.getByTestId('verseSheet');
    await expect(sheet).toContainText('Genesis 2:2, 3King James Version');
    await expect(
      sheet.getByText(/^3 And God blessed the seventh day/),
    ).toBeInViewport({ratio: 1});
    await app.button('Close').tap({trial: true});
    await close(app);
    await expect(sheet).toBeHidden();
    expect(await reader.offset()).toBe(200);
  });
}

test('a list has a caption for each passage, and verses follow the text size', async ({
  app,
  page,
}) => {
  await app.seed({settings: {textSizePt: 24}});
  await app.useLessons(lessonsWithToday('See 1 John 1:9; 4:8.'));
  await app.launch();
  await page.getByRole('link').tap();
  const sheet = page.getByTestId('verseSheet');
  await expect(sheet).toContainText('1 John 1:9; 4:8');
  await expect(app.part('verseSheet.list').getByRole('heading')).toHaveText([
    '1 John 1:9',
    '1 John 4:8',
  ]);
  await expect(sheet.getByText('God is love')).toHaveCSS('font-size', '24px');
});

test('a very long passage draws only what is near, and scrolls to its end', async ({
  app,
  page,
}) => {
  await app.useLessons(lessonsWithToday('Read Psalm 119.'));
  await app.launch();
  await page.getByRole('link').tap();
  const list = app.part('verseSheet.list');
  const lastVerse = list.getByText('I have gone astray like a lost sheep');
  await expect(list.getByText('Blessed are the undefiled')).toBeInViewport();
  await expect(lastVerse).toHaveCount(0);

  await app.button('Close').tap({trial: true});
  await app.fingers.drag({x: 200, y: 750}, {x: 200, y: 350});
  await expect
    .poll(() => list.evaluate(element => element.scrollTop))
    .toBeGreaterThan(200);
  await expect(async () => {
    await list.evaluate(element => (element.scrollTop = element.scrollHeight));
    await expect(lastVerse).toBeInViewport({timeout: 200});
  }).toPass({intervals: [50]});
});
