import {createSlice} from '@reduxjs/toolkit';
import {keyOf} from '../../logic/narration/tracks.js';

export const playbackSlice = createSlice({
  name: 'playback',
  initialState: {
    /** The `{language, id}` of the day that `status` is about. */
    track: null,
    /** 'idle', 'loading', 'playing', 'paused' or 'error'. */
    status: 'idle',
    /** Why there is no sound: 'buffering', 'dropped', 'unreachable', 'unplayable' or null. */
    cause: null,
    /** `{positionSec, durationSec}` by day. */
    positions: {},
    /** The days whose recording is on the device. */
    saved: {},
    /** By week: `{share}` while it is being saved, `{failure}` if that went wrong. */
    weekSaves: {},
  },
  reducers: {
    statusChanged(state, {payload: {track, status, cause = null}}) {
      Object.assign(state, {track, status, cause});
    },
    positionChanged(state, {payload: {key, positionSec, durationSec}}) {
      state.positions[key] = {positionSec, durationSec};
    },
    savedChanged(state, {payload: {keys, isSaved}}) {
      keys.forEach(key => (state.saved[key] = isSaved));
    },
    weekSaveChanged(state, {payload: {key, save}}) {
      state.weekSaves[key] = save;
    },
  },
});

export const {statusChanged, positionChanged, savedChanged, weekSaveChanged} =
  playbackSlice.actions;

export const isListening = status => ['loading', 'playing'].includes(status);

export const selectIsListening = state => isListening(state.playback.status);

export const selectIsCurrent = ({playback: {track}}, day) =>
  Boolean(track && day) && keyOf(track) === keyOf(day);

export const selectStatus = (state, day) =>
  selectIsCurrent(state, day) ? state.playback.status : 'idle';

export const selectCause = (state, day) =>
  selectIsCurrent(state, day) ? state.playback.cause : null;

/** Until the player has measured a recording, its length is the one that the lesson gives. */
export const selectPosition = (state, day) =>
  state.playback.positions[keyOf(day)] ?? {
    positionSec: 0,
    durationSec: day.audioDurationSec ?? 0,
  };

export const selectIsSaved = (state, day) =>
  Boolean(state.playback.saved[keyOf(day)]);

export const selectWeekSave = (state, week) =>
  state.playback.weekSaves[keyOf(week)];
