import {once} from 'node:events';
import {createWriteStream} from 'node:fs';
import fs from 'node:fs/promises';
import {get} from 'node:http';
import {pipeline} from 'node:stream/promises';

const requests = [];

// As in the library's Downloader.java: any status resolves, and a failure leaves its partial file.
async function download(request, {toFile, begin, progress}) {
  const [response] = await once(request, 'response');
  const {statusCode, headers} = response;
  let bytesWritten = 0;
  if (statusCode >= 200 && statusCode < 300) {
    const contentLength = Number(headers['content-length'] ?? -1);
    begin({statusCode, contentLength, headers});
    await fs.writeFile(toFile, '');
    response.on('data', chunk =>
      progress({contentLength, bytesWritten: (bytesWritten += chunk.length)}),
    );
    await pipeline(response, createWriteStream(toFile, {flags: 'r+'}));
  }
  return {statusCode, bytesWritten};
}

/** What the app uses of react-native-fs, over Node's own files and HTTP. */
export const nodeFs = {
  DocumentDirectoryPath: null,
  mkdir: path => fs.mkdir(path, {recursive: true}),
  readDir: path => fs.readdir(path, {withFileTypes: true}),
  readFile: fs.readFile,
  moveFile: fs.rename,
  unlink: fs.unlink,
  getFSInfo: async () => ({freeSpace: 1e9}),
  downloadFile(options) {
    const request = get(options.fromUrl, {agent: false}).on('error', () => {});
    return {jobId: requests.push(request), promise: download(request, options)};
  },
  stopDownload: jobId => requests[jobId - 1]?.destroy(),
};
