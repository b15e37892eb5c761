import {PermissionsAndroid, Platform} from 'react-native';
import TrackPlayer from 'react-native-track-player';
import {phoneFiles} from './phoneFiles.js';
import {createPhonePlayer} from './phonePlayer.js';
import {createPlaybackService} from './playbackService.js';

const ANDROID_13 = 33;

async function askToNotify() {
  if (Platform.OS === 'android' && Platform.Version >= ANDROID_13) {
    await PermissionsAndroid.request(
      PermissionsAndroid.PERMISSIONS.POST_NOTIFICATIONS,
    );
  }
}

/** `services.audio`, or null with no media host. It registers the playback service, so call it once, at the entry point. */
export function createPhoneAudio(mediaHost) {
  if (!mediaHost) {
    return null;
  }
  let listener;
  const sendRemote = command => listener?.(command);
  const service = createPlaybackService(sendRemote);
  TrackPlayer.registerPlaybackService(() => service);

  return {
    host: mediaHost,
    player: createPhonePlayer(() => sendRemote({type: 'pause'})),
    files: phoneFiles,
    askToNotify,
    onRemote(handler) {
      listener = handler;
    },
  };
}
