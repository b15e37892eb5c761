import {existsSync} from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {build, createServer, preview} from 'vite';
import ensureLessons from '../../tools/ensureLessons.cjs';
import {viteConfig} from './viteConfig.js';

const OPTIONS = {
  port: {type: 'string'},
  lessons: {type: 'string'},
  production: {type: 'boolean'},
  root: {type: 'string'},
};

function buildOwnLessons() {
  ensureLessons();
  return 'data/lessons/built';
}

async function serve({port, lessons = buildOwnLessons(), production, root}) {
  if (port !== undefined && !(/^\d+$/.test(port) && port <= 65535)) {
    throw new Error(`--port takes a number up to 65535, not "${port}".`);
  }
  if (!existsSync(path.join(lessons, 'lessons.json'))) {
    throw new Error(
      `${lessons} has no lessons.json. Write one with: npm run lessons -- --out ${lessons}`,
    );
  }
  const address = {
    host: '127.0.0.1',
    port: Number(port ?? 5173),
    strictPort: port !== undefined,
  };
  const config = {
    ...viteConfig({
      root,
      lessons,
      isProduction: production,
      outDir: `build/preview-${address.port}`,
    }),
    server: address,
    preview: address,
  };
  if (production) {
    await build({...config, logLevel: 'error'});
  }
  const server = production
    ? await preview(config)
    : await (await createServer(config)).listen();
  server.printUrls();
}

try {
  await serve(parseArgs({options: OPTIONS}).values);
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
