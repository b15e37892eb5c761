import uuid from 'react-native-uuid';
import {describeAnswer, describeNote, isBlank} from '../../logic/entries.js';
import {editMarkings} from '../../logic/highlights/markings.js';
import {erase, paint} from '../../logic/highlights/paint.js';
import {
  entryKey,
  markingsKey,
  readWeek,
  removeStudy,
} from '../storage/studyRecords.js';
import {
  selectAnswers,
  selectIsWeekReady,
  selectMarkings,
  selectNote,
} from './studySelectors.js';
import {
  entryChanged,
  markingsChanged,
  scopeOf,
  studyCleared,
  weekRead,
} from './studySlice.js';

// Each action queues its write before it changes the state, so nothing ever looks saved too soon.

/** Reads one week's study. `week` needs only its `language` and `id`. */
export const loadWeek =
  week =>
  async (dispatch, getState, {records}) => {
    if (selectIsWeekReady(getState(), week)) {
      return;
    }
    const result = await readWeek(records, week).then(
      study => ({status: 'ready', ...study}),
      () => ({status: 'failed'}),
    );
    dispatch(weekRead({scope: scopeOf(week.language, week.id), ...result}));
  };

export const deleteEntry =
  entry =>
  (dispatch, _getState, {records}) => {
    records.remove([entryKey(entry)]);
    dispatch(
      entryChanged({
        scope: scopeOf(entry.language, entry.weekId),
        id: entry.id,
      }),
    );
  };

const saveEntry =
  (existing, description, text) =>
  (dispatch, _getState, {records, now}) => {
    if (!isBlank(text)) {
      const id = existing?.id ?? uuid.v4();
      const entry = {id, ...description, text, updatedAt: now().toISOString()};
      records.write(entryKey(entry), entry);
      dispatch(
        entryChanged({scope: scopeOf(entry.language, entry.weekId), id, entry}),
      );
    } else if (existing) {
      dispatch(deleteEntry(existing));
    }
  };

export const saveAnswer = (day, block, text) => (dispatch, getState) =>
  dispatch(
    saveEntry(
      selectAnswers(getState(), day)[block.id],
      describeAnswer(day, block),
      text,
    ),
  );

export const saveNote = (week, text) => (dispatch, getState) =>
  dispatch(saveEntry(selectNote(getState(), week), describeNote(week), text));

const changeHighlights =
  (day, block, change) =>
  (dispatch, getState, {records}) => {
    // A day's markings are one record: writing it unread would replace what is stored.
    if (!selectIsWeekReady(getState(), day.week)) {
      return;
    }
    const markings = editMarkings(
      selectMarkings(getState(), day),
      day.blocks,
      block,
      change,
    );
    if (markings.highlights.length > 0) {
      records.write(markingsKey(day), markings);
    } else {
      records.remove([markingsKey(day)]);
    }
    dispatch(
      markingsChanged({
        scope: scopeOf(day.language, day.week.id),
        dayId: day.id,
        markings,
      }),
    );
  };

export const addHighlight =
  (day, block, {start, end}, color) =>
  (dispatch, _getState, {now}) => {
    const added = {
      id: uuid.v4(),
      dayId: day.id,
      blockId: block.id,
      language: day.language,
      start,
      end,
      color,
      createdAt: now().toISOString(),
    };
    dispatch(
      changeHighlights(day, block, highlights =>
        paint(highlights, added, uuid.v4),
      ),
    );
  };

export const removeHighlights = (day, block, range) =>
  changeHighlights(day, block, highlights => erase(highlights, range));

export const clearStudy =
  () =>
  (dispatch, _getState, {records, pendingEdits}) => {
    pendingEdits.flushAll();
    removeStudy(records);
    dispatch(studyCleared());
  };
