import {createSlice} from '@reduxjs/toolkit';

export const playbackSlice = createSlice({
  name: 'playback',
  initialState: {status: 'idle'},
  reducers: {},
});

export const selectIsListening = state =>
  ['loading', 'playing'].includes(state.playback.status);
