import {expect, test} from './support/app.js';

test('the menu names the quarter, and closes by swipe, backdrop, button and Back', async ({
  app,
}) => {
  await app.launch();
  for (const close of [
    () => app.fingers.drag({x: 280, y: 600}, {x: 60, y: 600}),
    () => app.fingers.tap({x: 370, y: 500}),
    () => app.button('Close').tap(),
    app.pressBack,
  ]) {
    await app.button('Menu').tap();
    await expect(app.part('sideMenu')).toContainText('Following Jesus in Mark');
    await expect(app.part('sideMenu')).toBeInViewport({ratio: 1});
    await close();
    await expect(app.part('sideMenu')).toBeHidden();
  }
});

test('moving about never piles up screens', async ({app, page}) => {
  await app.launch('2027-01-08T09:00:00-05:00');
  const screens = page.getByTestId(
    /^(dayReader|overview|myAnswers|settings|review)$/,
  );
  for (let round = 0; round < 3; round++) {
    await page.getByRole('button', {name: 'Review for class'}).tap();
    await app
      .part(/^review\.day\..*-d6$/)
      .getByText('Write an answer')
      .last()
      .tap();
  }
  await expect(screens).toHaveCount(2);
  for (const screen of ['overview', 'settings', 'myAnswers', 'overview']) {
    await app.goTo(screen);
    await expect(screens).toHaveCount(2);
  }
  await app.goTo('dayReader');
  await expect(screens).toHaveCount(1);
});
