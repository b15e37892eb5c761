import {createSlice} from '@reduxjs/toolkit';

export const storageSlice = createSlice({
  name: 'storage',
  initialState: {
    /** 'opening', 'ready', 'unreadable', or 'newer' when a later version of the app wrote it. */
    status: 'opening',
    /** 'saving' or 'failed' for each key that is not stored yet. */
    unsaved: {},
    foundDamage: false,
  },
  reducers: {
    storageChanged: (state, {payload}) => ({...state, ...payload}),
  },
});

export const {storageChanged} = storageSlice.actions;
