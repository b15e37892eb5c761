import {createSlice} from '@reduxjs/toolkit';

export const scopeOf = (language, weekId) => `${language}/${weekId}`;

/**
 * The weeks of study that have been read from storage, by language and week. Each is
 * `{status: 'ready', entries, markings}` or `{status: 'failed'}`.
 */
export const studySlice = createSlice({
  name: 'study',
  initialState: {},
  reducers: {
    weekRead(state, {payload: {scope, ...week}}) {
      if (state[scope]?.status !== 'ready') {
        state[scope] = week;
      }
    },
    entryChanged(state, {payload: {scope, id, entry}}) {
      const others = state[scope].entries.filter(other => other.id !== id);
      state[scope].entries = entry ? [...others, entry] : others;
    },
    markingsChanged(state, {payload: {scope, dayId, markings}}) {
      state[scope].markings[dayId] = markings;
    },
    studyCleared(state) {
      for (const scope of Object.keys(state)) {
        state[scope] = {status: 'ready', entries: [], markings: {}};
      }
    },
  },
});

export const {weekRead, entryChanged, markingsChanged, studyCleared} =
  studySlice.actions;
