import {expect, test} from './support/app.js';

test('it opens on the current week with today marked, and leads to any day', async ({
  app,
  reader,
  page,
}) => {
  await app.launch('2027-03-16T09:00:00-04:00');
  await app.goTo('overview');
  await expect(page.getByRole('button', {expanded: true})).toHaveAttribute(
    'data-testid',
    'overview.week.12',
  );
  const today = app.part('overview.day.2027-Q1-w12-d3');
  await expect(today).toContainText('Today');
  await expect(today).toBeInViewport({ratio: 1});
  await expect(app.part('overview')).toContainText('An independent study');

  await app.part('overview.week.1').tap();
  await app.part('overview.day.2027-Q1-w01-d2').tap();
  await expect(reader.date).toHaveText('Monday · December 28');
});
