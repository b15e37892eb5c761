import {expect, test} from './support/app.js';
import {centreOf} from './support/fingers.js';

test('emptying a box removes its entry, down to the empty state', async ({
  app,
  reader,
}) => {
  await app.launch();
  await reader.answer(0, 'Soon gone');
  await app.goTo('myAnswers');
  await expect(app.text('Week 2 · A New Authority')).toBeVisible();
  await app.part('myAnswers.entry').getByText('Soon gone').tap();
  await reader.boxes.first().fill('');
  await app.goTo('myAnswers');
  await expect(app.text('Your answers will appear here')).toBeVisible();
  expect(await app.stored('answer/')).toEqual([]);
});

for (const textSizePt of [14, 28]) {
  test(`an answer leads to its question at ${textSizePt} pt`, async ({
    app,
    reader,
  }) => {
    await app.seed({settings: {textSizePt}});
    await app.launch('2026-12-29T09:00:00-05:00');
    await reader.answer(-1, 'Find me');
    await app.toBackground();
    await app.launch();
    await app.goTo('myAnswers');
    await app.text('Find me').tap();
    await expect(
      reader.blocks.filter({hasText: 'For the family'}),
    ).toBeInViewport({ratio: 1});
    await expect(reader.boxes.last()).toHaveValue('Find me');
  });
}

test('deleting asks first, by swipe or by button', async ({app, reader}) => {
  await app.launch();
  await reader.answer(0, 'First');
  await reader.answer(1, 'Second');
  await app.goTo('myAnswers');
  const entries = app.part('myAnswers.entry');

  await app.button('Delete answer').first().tap();
  await app.button('Cancel').tap();
  await expect(entries).toHaveCount(2);

  const from = await centreOf(entries.first());
  await app.fingers.drag(from, {x: 30, y: from.y});
  await app.button('Delete').tap();
  await app.part('myAnswers.deleteDialog.confirm').tap();
  await expect(entries).toHaveText([/Second/]);
  expect(await app.stored('answer/')).toMatchObject([{text: 'Second'}]);
});

test('notes from years of lessons that are gone can all be scrolled to', async ({
  app,
}) => {
  const notes = Array.from({length: 40}, (_, i) => ({
    id: `note-${i}`,
    kind: 'note',
    language: 'en',
    weekId: `${1980 + i}-Q1-w03`,
    quarterTitle: 'Psalms',
    weekTitle: 'Songs',
    text: `Note ${i}`,
    updatedAt: '2020-01-01T00:00:00.000Z',
  }));
  await app.seed(
    Object.fromEntries(
      notes.map(note => [`note/en/${note.weekId}/${note.id}`, note]),
    ),
  );
  await app.launch();
  await app.goTo('myAnswers');
  await expect(app.text('Note 36')).toBeInViewport();
  await expect(async () => {
    await app.fingers.drag({x: 200, y: 780}, {x: 200, y: 100});
    await expect(app.text('Note 0')).toBeInViewport({timeout: 200});
  }).toPass({intervals: [50]});
  await expect(app.text('Psalms · 1980')).toBeVisible();
});
