import AsyncStorage from '@react-native-async-storage/async-storage';
import {previewAudio} from './audio/previewAudio.js';
import {clock} from './clock.js';
import {previewVideos} from './videos/previewVideos.js';

export const previewServices = {
  storage: AsyncStorage,
  audio: previewAudio,
  videos: previewVideos,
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
