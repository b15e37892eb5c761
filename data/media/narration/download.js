import uuid from 'react-native-uuid';
import {
  HEAD_BYTES,
  isWholeAnswer,
  startsLikeAudio,
} from '../../../logic/narration/audioFile.js';

export const DOWNLOAD_STALL_MS = 20_000;

/**
 * Fetches a recording. It gets its `name` only once it is whole and is audio; otherwise `done`
 * rejects and nothing is left behind. `onShare` hears how much has come, from 0 to 1.
 */
export function downloadRecording(files, {url, name, onShare}) {
  const partName = `${uuid.v4()}.part`;
  let stallTimer;
  let isOver = false;
  let giveUp;
  const givenUp = new Promise((resolve, reject) => {
    giveUp = reason => reject(new Error(`${url} ${reason}`));
  });

  function expectMore() {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(() => giveUp('stalled'), DOWNLOAD_STALL_MS);
  }

  async function run() {
    expectMore();
    const transfer = files.download(url, partName, (bytes, totalBytes) => {
      if (!isOver) {
        expectMore();
        onShare(totalBytes > 0 ? Math.min(1, bytes / totalBytes) : 0);
      }
    });
    try {
      const isAudio =
        isWholeAnswer(await Promise.race([transfer.done, givenUp])) &&
        startsLikeAudio(await files.readHead(partName, HEAD_BYTES));
      if (!isAudio) {
        throw new Error(`${url} did not answer with a whole recording`);
      }
      await files.rename(partName, name);
    } catch (error) {
      transfer.cancel();
      // There may be no part. One that outlives this goes when the folder is next tidied.
      await files.remove(partName).catch(() => {});
      throw error;
    } finally {
      isOver = true;
      clearTimeout(stallTimer);
    }
  }

  return {done: run(), cancel: () => giveUp('was cancelled')};
}
