import AsyncStorage from '@react-native-async-storage/async-storage';
import {clock} from './clock.js';

export const previewServices = {
  storage: AsyncStorage,
  now: clock.now,
  preferredLanguages: () => navigator.languages,
  keepAwake(awake) {
    document.documentElement.dataset.keepAwake = awake;
  },
  onBackButton(handler) {
    const onKey = event => event.key === 'Escape' && handler();
    document.addEventListener('keyup', onKey);
    return () => document.removeEventListener('keyup', onKey);
  },
};
