import fc from 'fast-check';
import {
  chooseSettings,
  selectLanguage,
} from '../../../data/state/settingsSlice.js';
import {
  addHighlight,
  clearStudy,
  deleteEntry,
  removeHighlights,
  saveAnswer,
  saveNote,
} from '../../../data/state/studyActions.js';
import {selectNote} from '../../../data/state/studySelectors.js';
import {HIGHLIGHT_COLORS} from '../../../logic/highlights/paint.js';
import {settle, startStudy, storageOver} from '../../support/studyApp.js';

jest.useFakeTimers();

const LANGUAGES = ['en', 'es'];
const DAY_IDS = ['2027-Q1-w01-d6', '2027-Q1-w02-d5'];
const QUESTIONS = [1, 3];

const step = fc.record({
  act: fc.constantFrom(
    ...[
      'type',
      'type',
      'type',
      'empty',
      'note',
      'delete',
      'paint',
      'paint',
      'erase',
      'language',
    ],
    ...[
      'pause',
      'pause',
      'land',
      'land',
      'land',
      'landOne',
      'failOne',
      'kill',
      'clear',
    ],
  ),
  dayId: fc.constantFrom(...DAY_IDS),
  n: fc.nat(999),
});

/** A phone whose writes hang until the run lands them, fails them, or kills the app with them in flight. */
async function boot(disk) {
  const inFlight = [];
  const app = await startStudy(
    storageOver(disk, method =>
      ['setItem', 'multiRemove'].includes(method)
        ? new Promise((land, fail) => inFlight.push({land, fail}))
        : undefined,
    ),
  );
  const days = await Promise.all(
    LANGUAGES.flatMap(language => DAY_IDS.map(id => app.openDay(language, id))),
  );
  return {...app, days, inFlight};
}

/** Everything that the app shows, as `{name, value, isSaved}`. */
function look(app) {
  const state = app.getState();
  const unsaved = Object.keys(state.storage.unsaved);
  const slot = (prefix, part, value, id = '') => ({
    name: `${prefix} ${part}`,
    value,
    isSaved: !unsaved.some(key => key.startsWith(prefix) && key.endsWith(id)),
  });
  const entrySlot = (prefix, part, entry) =>
    slot(prefix, part, entry?.text, entry?.id);
  return app.days.flatMap(day => [
    ...QUESTIONS.map(i =>
      entrySlot(
        `answer/${day.language}/${day.id}`,
        i,
        app.answerTo(day, day.blocks[i]),
      ),
    ),
    entrySlot(
      `note/${day.language}/${day.week.id}`,
      '',
      selectNote(state, day.week),
    ),
    slot(
      `highlights/${day.language}/${day.id}`,
      '',
      app.colouredWords(day).join('|'),
    ),
  ]);
}

function perform(app, {act, dayId, n}) {
  const {dispatch, pendingEdits, inFlight} = app;
  const day = app.editionFor(selectLanguage(app.getState())).day(dayId);
  const question = day.blocks[QUESTIONS[n % 2]];
  const range = {start: n % 40, end: (n % 40) + 1 + (n % 17)};
  const typeIn = (box, action) =>
    pendingEdits.schedule(box, () => dispatch(action));
  const takeOne = () => inFlight.splice(n % inFlight.length, 1)[0];
  const answer = app.answerTo(day, question);

  const acts = {
    type: () => typeIn(question, saveAnswer(day, question, `answer ${n}`)),
    empty: () => typeIn(question, saveAnswer(day, question, ' ')),
    note: () => typeIn(day.week, saveNote(day.week, `note ${n}`)),
    delete: () => answer && dispatch(deleteEntry(answer)),
    paint: () =>
      dispatch(
        addHighlight(day, day.blocks[0], range, HIGHLIGHT_COLORS[n % 4]),
      ),
    erase: () => dispatch(removeHighlights(day, day.blocks[0], range)),
    language: () => dispatch(chooseSettings({language: LANGUAGES[n % 2]})),
    clear: () => n % 3 === 0 && dispatch(clearStudy()),
    pause: () => jest.advanceTimersByTime(n * 3),
    land: () => inFlight.splice(0).forEach(write => write.land()),
    landOne: () => takeOne()?.land(),
    failOne: () => takeOne()?.fail(new Error('Disk full')),
  };
  acts[act]();
}

test('what was shown as saved survives any kill, and nothing deleted comes back', async () => {
  let survivors = 0;
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, {minLength: 15, maxLength: 50, size: 'max'}),
      async steps => {
        const disk = new Map();
        let app = await boot(disk);
        // For each slot: the value last shown as saved, and any shown since, which may have landed.
        const allowed = {};
        const observe = () =>
          look(app).forEach(({name, value, isSaved}) => {
            allowed[name] = isSaved ? [value] : [...allowed[name], value];
          });

        for (const next of [...steps, {act: 'kill'}]) {
          observe();
          if (next.act === 'kill') {
            jest.clearAllTimers();
            app = await boot(disk);
            const slots = look(app);
            expect(
              slots.filter(({name, value}) => !allowed[name].includes(value)),
            ).toEqual([]);
            survivors += slots.filter(({value}) => value).length;
          } else {
            const stopObserving = app.store.subscribe(observe);
            perform(app, next);
            stopObserving();
            await settle();
          }
        }
      },
    ),
    {numRuns: 1000},
  );
  expect(survivors).toBeGreaterThan(1000);
});
