import {once} from 'node:events';
import {createServer} from 'node:http';

/**
 * Serves `handler(request, response)` on a free port of 127.0.0.1.
 * `requests` holds each `{method, url, headers}` so far; `close` also ends unanswered ones.
 */
export async function startServer(handler) {
  const requests = [];
  const server = createServer((request, response) => {
    const {method, url, headers} = request;
    requests.push({method, url, headers});
    handler(request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    requests,
    close: () =>
      new Promise(resolve => {
        server.close(() => resolve());
        server.closeAllConnections();
      }),
  };
}
