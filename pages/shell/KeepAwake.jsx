import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useRuntime} from '../../data/hooks.js';

/**
 * Keeps the display on while the enclosing screen is focused and the app is in the foreground.
 * It is a component so that a focus change does not re-render the whole screen.
 */
export function KeepAwake() {
  const {keepAwake} = useRuntime();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    const handleAppState = state => keepAwake(state !== 'background');
    handleAppState(AppState.currentState);
    const subscription = AppState.addEventListener('change', handleAppState);
    return () => {
      subscription.remove();
      keepAwake(false);
    };
  }, [isFocused, keepAwake]);

  return null;
}
