import RNFS from 'react-native-fs';

// Not the caches folder, which the system may empty just before a family needs it.
const folder = () => `${RNFS.DocumentDirectoryPath}/narration`;
const pathOf = name => `${folder()}/${name}`;

/** The files interface over react-native-fs. */
export const phoneFiles = {
  async list() {
    await RNFS.mkdir(folder(), {NSURLIsExcludedFromBackupKey: true});
    return (await RNFS.readDir(folder())).map(({name}) => name);
  },

  download(url, name, onProgress) {
    let totalBytes = 0;
    let job;
    const done = new Promise((resolve, reject) => {
      job = RNFS.downloadFile({
        fromUrl: url,
        toFile: pathOf(name),
        connectionTimeout: 15_000,
        progressInterval: 250,
        begin: ({contentLength}) => (totalBytes = contentLength),
        progress: ({bytesWritten}) => onProgress(bytesWritten, totalBytes),
        // On iOS a download that could be resumed never settles.
        resumable: () => reject(new Error('The download was interrupted')),
      });
      job.promise.then(
        ({statusCode, bytesWritten}) =>
          resolve({status: statusCode, bytes: bytesWritten, totalBytes}),
        reject,
      );
    });
    return {done, cancel: () => RNFS.stopDownload(job.jobId)};
  },

  async readHead(name, bytes) {
    // RNFS.read declares its numbers as pointers on iOS, which the New Architecture cannot pass.
    const base64 = await RNFS.readFile(pathOf(name), 'base64');
    return global.atob(base64.slice(0, Math.ceil(bytes / 3) * 4));
  },

  rename: (from, to) => RNFS.moveFile(pathOf(from), pathOf(to)),
  remove: name => RNFS.unlink(pathOf(name)),
  urlOf: async name => `file://${pathOf(name)}`,
  freeBytes: async () => (await RNFS.getFSInfo()).freeSpace,
};
