import {expect, test} from './support/app.js';
import {cssColor} from './support/looks.js';

test("a fresh install opens on today's reading, and reads on with no network", async ({
  app,
  reader,
}) => {
  await app.launch('2027-01-27T08:00:00-05:00');
  await app.setOffline(true);
  await expect(app.text('Week 5')).toBeVisible();
  await expect(reader.date).toHaveText('Wednesday · January 27');
  expect(
    (await reader.blocks.allTextContents()).join(' ').split(' ').length,
  ).toBeGreaterThan(300);

  await app.chooseLanguage('pt');
  await app.goTo('overview');
  await app.part('overview.week.13').tap();
  await app.part('overview.day.2027-Q1-w13-d6').tap();
  await expect(reader.boxes).toHaveCount(4);
});

test('outside the quarter the overview opens with its notice', async ({
  app,
}) => {
  await app.launch('2027-04-25T08:00:00-04:00');
  await expect(app.text('Quarter Overview')).toBeVisible();
  await expect(
    app.text("This quarter's lessons are not current"),
  ).toBeInViewport();
  await expect(app.part(/^overview\.week\./)).toHaveCount(13);
});

for (const [timezoneId, time, week, date] of [
  [
    'Pacific/Kiritimati',
    '2027-01-09T00:01:00+14:00',
    3,
    'Saturday · January 9',
  ],
  ['Pacific/Pago_Pago', '2027-01-08T23:59:00-11:00', 2, 'Friday · January 8'],
  ['America/New_York', '2027-03-20T00:30:00-04:00', 13, 'Saturday · March 20'],
]) {
  test.describe(timezoneId, () => {
    test.use({timezoneId});
    test(`${time} is ${date}`, async ({app, reader}) => {
      await app.launch(time);
      await expect(reader.date).toHaveText(date);
      await expect(app.text(`Week ${week}`)).toBeVisible();
    });
  });
}

test('no other day, language or theme flashes by', async ({app, page}) => {
  await app.seed({settings: {theme: 'dark', language: 'es'}});
  await page.addInitScript(() => {
    window.seen = new Set();
    new MutationObserver(() => {
      const date = document.querySelector(
        '[data-testid="dayReader.header.date"]',
      );
      if (date) {
        window.seen.add(`${date.textContent} ${getComputedStyle(date).color}`);
      }
    }).observe(document, {
      subtree: true,
      childList: true,
      attributes: true,
      characterData: true,
    });
  });
  await app.launch();
  expect(await page.evaluate(() => [...window.seen])).toEqual([
    `Jueves · 7 de enero ${cssColor('link', 'dark')}`,
  ]);
});

test('reopening on the same day returns to the same paragraph', async ({
  app,
  reader,
}) => {
  await app.launch();
  await reader.scrollTo(700);
  await expect.poll(() => app.stored('place')).toHaveLength(1);
  await app.relaunch();
  await expect.poll(reader.offset).toBeCloseTo(700, -1);

  await app.setTime('2027-01-08T07:00:00-05:00');
  await app.relaunch();
  await expect(reader.date).toHaveText('Friday · January 8');
  await expect(reader.date).toBeInViewport();
});

test('midnight never interrupts typing, and the next morning opens the new day', async ({
  app,
  reader,
  page,
}) => {
  await app.launch('2027-01-07T23:58:00-05:00');
  await reader.answer(0, 'Before midnight');
  await app.toBackground();
  await app.setTime('2027-01-08T00:01:00-05:00');
  await app.toForeground();
  await page.keyboard.insertText(' and after');
  await expect(reader.boxes.first()).toHaveValue('Before midnight and after');

  await app.toBackground();
  await app.setTime('2027-01-08T07:00:00-05:00');
  await app.toForeground();
  await expect(reader.date).toHaveText('Friday · January 8');
  expect(await app.stored('answer/')).toMatchObject([
    {date: '2027-01-07', text: 'Before midnight and after'},
  ]);
});

test.describe('in a wide window', () => {
  test.use({
    viewport: {width: 1280, height: 900},
    isMobile: false,
    hasTouch: false,
  });
  test('the preview is a phone with a panel, and works with a mouse', async ({
    app,
    reader,
    page,
  }) => {
    await app.launch();
    await page.getByLabel('Date').fill('2027-02-14');
    await expect(reader.date).toHaveText('Sunday · February 14');
    expect((await app.part('dayReader').boundingBox()).width).toBe(390);

    const {x, y} = await reader.pointAt(reader.blocks.first(), 2);
    await page.mouse.click(x, y, {delay: 700});
    await app.button('Blue').click();
    expect(await app.stored('highlights/')).toMatchObject([
      {highlights: [{quote: await reader.words(reader.blocks.first(), 2)}]},
    ]);
  });
});
