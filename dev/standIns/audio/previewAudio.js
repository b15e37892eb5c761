import {notification} from './notification.js';
import {previewFiles} from './previewFiles.js';
import {previewPlayer} from './previewPlayer.js';

export const previewAudio = {
  host: `${location.origin}/media`,
  player: previewPlayer,
  files: previewFiles,
  askToNotify: async () => {},
  onRemote: notification.onRemote,
};
