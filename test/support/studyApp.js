import {createRuntime} from '../../data/runtime.js';
import {loadWeek} from '../../data/state/studyActions.js';
import {
  selectAnswers,
  selectHighlights,
} from '../../data/state/studySelectors.js';
import {editionOf} from './studyLessons.js';

/** AsyncStorage over a Map. Each call first awaits `before(method, key)`, which may throw or hang. */
export function storageOver(disk, before = () => {}) {
  const methods = {
    getAllKeys: () => [...disk.keys()],
    getItem: key => disk.get(key) ?? null,
    multiGet: keys => keys.map(key => [key, disk.get(key) ?? null]),
    setItem: (key, text) => disk.set(key, text),
    multiRemove: keys => keys.forEach(key => disk.delete(key)),
  };
  const guard = ([name, method]) => [
    name,
    async (...args) => {
      await before(name, args[0]);
      return method(...args);
    },
  ];
  return Object.fromEntries(Object.entries(methods).map(guard));
}

const edition = editionOf({length: 2});
const LESSONS = {en: edition, es: edition, pt: edition};

/** The app without its screens, on the Thursday of week 2. */
export async function startStudy(storage, lessons = LESSONS) {
  const runtime = createRuntime({
    storage,
    lessons,
    now: () => new Date(2027, 0, 7, 9),
    preferredLanguages: () => ['en-US'],
  });
  await runtime.opened;
  const {dispatch, getState} = runtime.store;
  return {
    ...runtime,
    dispatch,
    getState,
    async openDay(language = 'en', id = '2027-Q1-w02-d5') {
      const day = runtime.editionFor(language).day(id);
      await dispatch(loadWeek(day.week));
      return day;
    },
    answerTo: (day, block) => selectAnswers(getState(), day)[block.id],
    /** Each highlight of a day as `[color, words]`, as the reader sees it. */
    colouredWords: day =>
      selectHighlights(getState(), day).map(({blockId, start, end, color}) => [
        color,
        day.blocks.find(block => block.id === blockId).text.slice(start, end),
      ]),
  };
}

/** Lets queued writes finish. Needs Jest's fake timers. */
export const settle = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
