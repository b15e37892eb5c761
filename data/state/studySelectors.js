import {weakMapMemoize} from '@reduxjs/toolkit';
import {matchAnswers, matchNote} from '../../logic/entries.js';
import {NO_MARKINGS, placeHighlight} from '../../logic/highlights/markings.js';
import {entryKey} from '../storage/studyRecords.js';
import {scopeOf} from './studySlice.js';

const NO_ENTRIES = [];

// Remembered per highlight, so that a change to one block leaves the others' props identical.
const placeOne = weakMapMemoize(placeHighlight);
const placeAll = weakMapMemoize(({highlights, paragraphs}, day) =>
  highlights
    .map(stored => placeOne(stored, paragraphs[stored.blockId], day.blocks))
    .filter(Boolean),
);
const answersOf = weakMapMemoize(matchAnswers);

export const selectWeekStudy = (state, week) =>
  state.study[scopeOf(week.language, week.id)];

export const selectIsWeekReady = (state, week) =>
  selectWeekStudy(state, week)?.status === 'ready';

const selectEntries = (state, week) =>
  selectWeekStudy(state, week)?.entries ?? NO_ENTRIES;

/** A day's answers, by the id of their question. */
export const selectAnswers = (state, day) =>
  answersOf(selectEntries(state, day.week), day);

export const selectNote = (state, week) =>
  matchNote(selectEntries(state, week), week);

export const selectMarkings = (state, day) =>
  selectWeekStudy(state, day.week)?.markings?.[day.id] ?? NO_MARKINGS;

/** A day's highlights, each where its words stand today. */
export const selectHighlights = (state, day) =>
  placeAll(selectMarkings(state, day), day);

/** 'saving', 'failed' or 'saved'. */
export const selectSaveStatus = (state, entry) =>
  state.storage.unsaved[entryKey(entry)] ?? 'saved';
