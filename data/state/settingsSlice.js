import {createSlice} from '@reduxjs/toolkit';
import {enums, number, optional, type} from 'superstruct';
import {LANGUAGE_CODES} from '../../logic/language/languages.js';
import {clampTextSize, TEXT_SIZE} from '../../logic/textSize.js';

export const THEMES = ['light', 'dark', 'system'];

const KEY = 'settings';
const Chosen = type({
  theme: optional(enums(THEMES)),
  textSizePt: optional(number()),
  language: optional(enums(LANGUAGE_CODES)),
});

/** Only what the reader chose is stored, so that the language follows the device until then. */
export const settingsSlice = createSlice({
  name: 'settings',
  initialState: {chosen: {}, deviceLanguage: 'en'},
  reducers: {
    settingsChosen(state, {payload}) {
      Object.assign(state.chosen, payload);
    },
    deviceLanguageFound(state, {payload}) {
      state.deviceLanguage = payload;
    },
  },
  selectors: {
    selectTheme: ({chosen}) => chosen.theme ?? 'system',
    selectTextSize: ({chosen}) =>
      clampTextSize(chosen.textSizePt ?? TEXT_SIZE.initial),
    selectLanguage: ({chosen, deviceLanguage}) =>
      chosen.language ?? deviceLanguage,
  },
});

export const {settingsChosen, deviceLanguageFound} = settingsSlice.actions;
export const {selectTheme, selectTextSize, selectLanguage} =
  settingsSlice.selectors;

export const loadSettings =
  () =>
  async (dispatch, _getState, {records}) =>
    dispatch(settingsChosen(await records.read(KEY, Chosen)));

export const chooseSettings =
  change =>
  (dispatch, getState, {records, pendingEdits}) => {
    pendingEdits.flushAll();
    dispatch(settingsChosen(change));
    const {settings, storage} = getState();
    if (storage.status === 'ready') {
      records.write(KEY, settings.chosen);
    }
  };
