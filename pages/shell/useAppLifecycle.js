import {useEffect, useRef} from 'react';
import {AppState} from 'react-native';
import {useRuntime} from '../../data/hooks.js';
import {selectIsListening} from '../../data/state/playbackSlice.js';
import {useMoves} from './moves.js';

// Someone who typed this recently has only stepped out of the app for a moment.
const STILL_TYPING_MS = 10 * 60 * 1000;

/** Saves on the way to the background, and opens the new day on coming back to one. */
export function useAppLifecycle() {
  const {store, records, pendingEdits, typing, now, today} = useRuntime();
  const {home} = useMoves();
  const openedOn = useRef(today());

  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      pendingEdits.flushAll();
      records.retryWrites();
      const isBusy =
        now() - typing.lastAt < STILL_TYPING_MS ||
        selectIsListening(store.getState());
      if (state === 'active' && today() !== openedOn.current && !isBusy) {
        openedOn.current = today();
        home();
      }
    });
    return () => subscription.remove();
  }, [home, now, pendingEdits, records, store, today, typing]);
}
