import {test as base, expect} from '@playwright/test';
import {createFingers} from './fingers.js';
import {createReader} from './reader.js';

/** The Thursday of week 2, in New York, which is the flows' time zone. */
export const THURSDAY = '2027-01-07T09:00:00-05:00';

function createApp(page, fingers) {
  const setVisibility = state =>
    page.evaluate(value => {
      Object.defineProperty(document, 'visibilityState', {
        value,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);
  // A background task runs only after React has finished its low-priority renders.
  const waitForRender = () =>
    page.evaluate(() =>
      window.scheduler.postTask(() => {}, {priority: 'background'}),
    );
  async function waitForStartup() {
    await page.getByRole('heading').first().waitFor();
    await waitForRender();
  }

  const app = {
    fingers,
    waitForRender,
    button: name => page.getByRole('button', {name, exact: true}),
    /** What has this test id, on the screen in front. */
    part: id => page.getByTestId(id).filter({visible: true}),
    text: text => page.getByText(text, {exact: true}).filter({visible: true}),

    setTime: time => page.clock.setSystemTime(time),
    async launch(time = THURSDAY) {
      await app.setTime(time);
      await page.goto('/');
      await waitForStartup();
    },
    async relaunch() {
      await page.reload();
      await waitForStartup();
    },
    /** Serves these lessons, in the form that the lesson build writes, from the next launch on. */
    useLessons: lessons =>
      page.route('**/lessons.json', route => route.fulfill({json: lessons})),
    setOffline: offline => page.context().setOffline(offline),
    toBackground: () => setVisibility('hidden'),
    toForeground: () => setVisibility('visible'),
    pressBack: () => page.keyboard.press('Escape'),

    /** Opens 'dayReader', 'overview', 'myAnswers' or 'settings' from the side menu. */
    async goTo(screen) {
      await page.getByRole('button', {name: /^Men[uú]$/}).tap();
      await page.getByTestId(`sideMenu.${screen}`).tap();
      await expect(page.getByTestId('sideMenu')).toBeHidden();
      await waitForRender();
    },
    async chooseLanguage(code) {
      await app.goTo('settings');
      await app.part(`settings.language.${code}`).tap();
    },

    /** Puts records in storage before the first launch. A value that is not a string is stored as JSON. */
    seed: records =>
      page.addInitScript(entries => {
        if (window === window.top && localStorage.length === 0) {
          for (const [key, value] of entries) {
            localStorage.setItem(
              key,
              typeof value === 'string' ? value : JSON.stringify(value),
            );
          }
        }
      }, Object.entries(records)),
    /** The stored records whose keys begin with `prefix`. */
    stored: prefix =>
      page.evaluate(
        start =>
          Object.keys(localStorage)
            .filter(key => key.startsWith(start))
            .sort()
            .map(key => JSON.parse(localStorage[key])),
        prefix,
      ),
  };
  return app;
}

/** Playwright's `test`, with an `app` to drive. Any uncaught error in the page fails the test. */
export const test = base.extend({
  async app({page}, provide) {
    const errors = [];
    page.on('pageerror', error => errors.push(error.stack));
    await provide(createApp(page, await createFingers(page)));
    expect(errors).toEqual([]);
  },
  reader: ({page, app}, provide) => provide(createReader(page, app)),
});

export {expect};
