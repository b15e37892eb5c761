import {
  addHighlight,
  saveAnswer,
  saveNote,
} from '../../data/state/studyActions.js';
import {selectNote, selectWeekStudy} from '../../data/state/studySelectors.js';
import {writtenRows} from '../../logic/writtenRows.js';
import {settle, startStudy, storageOver} from '../support/studyApp.js';
import {DAY_TEXTS, editionOf} from '../support/studyLessons.js';

jest.useFakeTimers();

const [OPENING, QUESTION, , FAMILY] = DAY_TEXTS;
let disk;

async function install(quarter) {
  await settle();
  const app = await startStudy(storageOver(disk), {
    en: editionOf({length: 2, ...quarter}),
  });
  const day = await app.openDay();
  const answers = () =>
    day.blocks
      .filter(block => block.type === 'question')
      .map(block => app.answerTo(day, block)?.text);
  const myAnswers = (week = day.week) =>
    writtenRows(
      day.week.id,
      selectWeekStudy(app.getState(), day.week).entries,
      week,
      day.week.quarter,
    ).map(row =>
      [row.quarter, row.title ?? row.entry.text, !row.week && 'gone']
        .filter(Boolean)
        .join(' / '),
    );
  return {app, day, answers, myAnswers};
}

beforeEach(async () => {
  disk = new Map();
  const {app, day} = await install({});
  app.dispatch(saveAnswer(day, day.blocks[1], 'mine'));
  app.dispatch(saveNote(day.week, 'notes'));
  app.dispatch(addHighlight(day, day.blocks[0], {start: 9, end: 15}, 'green'));
});

test('study follows its text past added words, paragraphs and questions', async () => {
  const {app, day, answers} = await install({
    texts: [
      'Is a day a gift?',
      'A new opening about a gift.',
      `In Eden: ${OPENING}`,
      `2. ${QUESTION}`,
      FAMILY,
    ],
  });
  expect(answers()).toEqual([undefined, 'mine', undefined]);
  expect(app.colouredWords(day)).toEqual([['green', 'a gift']]);

  app.dispatch(addHighlight(day, day.blocks[2], {start: 20, end: 31}, 'pink'));
  expect(app.colouredWords(day)).toEqual([
    ['green', 'a '],
    ['pink', 'gift before'],
  ]);
});

test('an answer follows a corrected question, and is edited in place', async () => {
  const {app, day, answers, myAnswers} = await install({
    texts: [QUESTION.replace('Sabbath', 'Sabath')],
  });
  expect(answers()).toEqual(['mine']);
  app.dispatch(saveAnswer(day, day.blocks[0], 'edited'));
  expect(myAnswers()).toEqual(['A New Authority', 'edited', 'notes']);
});

test('an answer never moves to a look-alike that stood beside its question', async () => {
  const [heal, hear] = [
    'Whom did He heal that day?',
    'Whom did He hear that day?',
  ];
  const {app, day} = await install({texts: [heal, hear]});
  app.dispatch(saveAnswer(day, day.blocks[0], 'a man'));
  expect((await install({texts: [hear]})).answers()).toEqual([undefined]);
});

test('an answer whose question was replaced stays in My Answers only', async () => {
  const {answers, myAnswers} = await install({
    texts: [OPENING, 'What changes when you pray?'],
  });
  expect(answers()).toEqual([undefined]);
  expect(myAnswers()).toEqual(['A New Authority', 'notes', 'mine / gone']);
});

test('another quarter on the same dates shows none of the old study, and overwrites none', async () => {
  const other = await install({
    title: 'Psalms',
    weekTitle: 'Songs',
    texts: ['Each psalm is a gift to the church.', QUESTION],
  });
  expect(other.answers()).toEqual([undefined]);
  expect(other.app.colouredWords(other.day)).toEqual([]);
  expect(selectNote(other.app.getState(), other.day.week)).toBeUndefined();

  other.app.dispatch(saveAnswer(other.day, other.day.blocks[1], 'new'));
  other.app.dispatch(
    addHighlight(other.day, other.day.blocks[0], {start: 0, end: 20}, 'blue'),
  );
  expect(other.myAnswers()).toEqual([
    'Songs',
    'new',
    'Mark · 2027 / A New Authority / gone',
    'mine / gone',
    'notes / gone',
  ]);

  const {app, day, answers} = await install({});
  expect(answers()).toEqual(['mine', undefined]);
  expect(app.colouredWords(day)).toEqual([['green', 'a gift']]);
});

test('a week that is no longer bundled keeps its quarter and title', async () => {
  expect((await install({})).myAnswers(null)).toEqual([
    'Mark · 2027 / A New Authority / gone',
    'mine / gone',
    'notes / gone',
  ]);
});
