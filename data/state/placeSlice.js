import {createSlice} from '@reduxjs/toolkit';
import {number, string, type} from 'superstruct';

const KEY = 'place';
const Place = type({
  language: string(),
  dayId: string(),
  blockId: string(),
  fraction: number(),
});

/** How far the reader has come in today's reading: a block, and a share of its height. */
export const placeSlice = createSlice({
  name: 'place',
  initialState: null,
  reducers: {placeReached: (_state, {payload}) => payload ?? null},
});

const {placeReached} = placeSlice.actions;

export const selectPlaceIn = ({place}, day) =>
  place?.dayId === day.id && place.language === day.language
    ? place
    : undefined;

export const loadPlace =
  () =>
  async (dispatch, _getState, {records}) =>
    dispatch(placeReached(await records.read(KEY, Place)));

export const savePlace =
  (day, {blockId, fraction}) =>
  (dispatch, _getState, {records}) => {
    const place = {language: day.language, dayId: day.id, blockId, fraction};
    records.write(KEY, place);
    dispatch(placeReached(place));
  };
