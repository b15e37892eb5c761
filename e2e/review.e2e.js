import {expect, test} from './support/app.js';
import {textIn} from './support/looks.js';

test("a teacher's week, from Sunday to Sabbath morning, makes no request", async ({
  app,
  reader,
  page,
}) => {
  await app.launch('2027-01-03T07:00:00-05:00');
  const requests = [];
  page.on('request', request => requests.push(request.url()));
  const marked = [];
  for (let date = 3; date <= 8; date++) {
    await expect(reader.date).toContainText(`January ${date}`);
    marked.push(await reader.words(reader.blocks.first(), 0, 2));
    await reader.highlight(reader.blocks.first(), 0, 2, 'green');
    await reader.answer(0, `Thought of the ${date}th`);
    await app.toBackground();
    await app.setTime(`2027-01-0${date + 1}T07:00:00-05:00`);
    await app.toForeground();
  }

  await expect(app.text('Week 3')).toBeVisible();
  await app.text("Today's class is on week 2").tap();
  const summary = app.part('review.summary');
  await expect(summary).toContainText('The sabbath was made for man');
  await expect(summary).toContainText(
    /6 of \d+ questions answered · 6 highlights/,
  );
  await expect(app.part('review.passage')).toContainText(marked);
  expect(await textIn(app.part('review.passage').first(), 'green')).toBe(
    marked[0],
  );

  await summary.getByRole('link').tap();
  await expect(app.part('verseSheet')).toContainText('Mark 2:27');
  await app.button('Close').tap();
  await app.part('review.notes.input').fill('Open with the roof.');

  const friday = app.part('review.day.2027-Q1-w02-d6');
  await friday.getByText('Write an answer').last().tap();
  await expect(reader.boxes.last()).toBeInViewport();
  await reader.answer(-1, 'Added in class');
  await app.button('Back to the review').tap();
  await expect(friday.getByText('Added in class')).toBeInViewport();

  await app.button('Previous week').tap();
  await expect(app.part('review.notes.input')).toHaveValue('');
  await app.button('Next week').tap();
  await expect(app.part('review.notes.input')).toHaveValue(
    'Open with the roof.',
  );
  expect(requests).toEqual([]);

  await app.relaunch();
  await app.goTo('myAnswers');
  await app.button('Review').tap();
  await expect(app.part('review.notes.input')).toHaveValue(
    'Open with the roof.',
  );
});

test('on the Sabbath after the quarter, its last week is one tap away', async ({
  app,
}) => {
  await app.launch('2027-03-27T09:00:00-04:00');
  await app.text("Today's class is on week 13").tap();
  await expect(app.part('review.header.title')).toHaveText('He Is Risen');
  await expect(app.button('Next week')).toBeDisabled();
});
