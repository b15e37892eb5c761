import {network} from '../network.js';

const folder = () => caches.open('narration');
const read = async name => (await (await folder()).match(name)).blob();
const write = async (name, blob) =>
  (await folder()).put(name, new Response(blob));
const remove = async name => (await folder()).delete(name);

async function transfer(url, name, onProgress, signal) {
  const response = await fetch(url, {signal});
  const totalBytes = Number(response.headers.get('Content-Length'));
  let bytes = 0;
  const counter = new TransformStream({
    transform(chunk, stream) {
      bytes += chunk.length;
      onProgress(bytes, totalBytes);
      stream.enqueue(chunk);
    },
  });
  const body = new Response(response.body.pipeThrough(counter), response);
  await write(name, await body.blob());
  return {status: response.status, bytes, totalBytes};
}

/** The files interface over Cache Storage, which outlasts a reload as a phone's files do. */
export const previewFiles = {
  list: async () =>
    (await (await folder()).keys()).map(({url}) => url.split('/').at(-1)),

  download(url, name, onProgress) {
    const request = new AbortController();
    const cancel = () => request.abort();
    window.addEventListener('offline', cancel);
    if (!network.isOnline()) {
      cancel();
    }
    const done = transfer(url, name, onProgress, request.signal).finally(() =>
      window.removeEventListener('offline', cancel),
    );
    return {done, cancel};
  },

  async readHead(name, bytes) {
    const head = await (await read(name)).slice(0, bytes).arrayBuffer();
    return String.fromCharCode(...new Uint8Array(head));
  },
  async rename(from, to) {
    await write(to, await read(from));
    await remove(from);
  },
  remove,
  urlOf: async name => URL.createObjectURL(await read(name)),
  async freeBytes() {
    const {quota, usage} = await navigator.storage.estimate();
    return quota - usage;
  },
};
