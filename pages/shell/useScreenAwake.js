import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useRuntime} from '../../data/hooks.js';

/** Keeps the display on while this screen is in front and the app is in the foreground. */
export function useScreenAwake() {
  const {keepAwake} = useRuntime();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    const follow = state => keepAwake(state !== 'background');
    follow(AppState.currentState);
    const subscription = AppState.addEventListener('change', follow);
    return () => {
      subscription.remove();
      keepAwake(false);
    };
  }, [isFocused, keepAwake]);
}
