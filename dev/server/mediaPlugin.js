import {readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {unescape} from 'node:querystring';

const RECORDING = /^\/audio\/(\w+)\/[^\\\0]+\.mp3$/;

function findRecording(url, folder) {
  const wanted = path.posix.normalize(unescape(url.split('?')[0]));
  const language = wanted.match(RECORDING)?.[1];
  return (
    language &&
    [path.join(folder, wanted), `dev/media/sample-${language}.mp3`].find(file =>
      statSync(file, {throwIfNoEntry: false})?.isFile(),
    )
  );
}

// An audio element can only seek in a file that is served in ranges.
function sendAudio(bytes, range, response) {
  const [, from, to] = range?.match(/^bytes=(\d+)-(\d*)$/) ?? [];
  const start = Number(from ?? 0);
  const part = bytes.subarray(start, to ? Number(to) + 1 : undefined);
  if (part.length === 0) {
    response.writeHead(416).end();
    return;
  }
  const end = start + part.length - 1;
  response
    .writeHead(from ? 206 : 200, {
      'Accept-Ranges': 'bytes',
      'Cache-Control': 'no-store',
      'Content-Length': part.length,
      'Content-Type': 'audio/mpeg',
      ...(from && {'Content-Range': `bytes ${start}-${end}/${bytes.length}`}),
    })
    .end(part);
}

/** The preview's media host: a day's recording if `npm run media` has made it, else its language's sample. */
export function mediaPlugin(folder = 'media') {
  function mount({middlewares}) {
    middlewares.use('/media', (request, response, next) => {
      const file = findRecording(request.url, folder);
      if (file) {
        sendAudio(readFileSync(file), request.headers.range, response);
      } else {
        next();
      }
    });
  }
  return {name: 'media', configureServer: mount, configurePreviewServer: mount};
}
