import {mkdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {freshOutput, run, runReactNative} from './run.js';

const HERMESC = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/**
 * Bundles index.js and compiles it as a release build does. Resolves to the
 * paths of the bytecode and the assets, and the bundled files relative to root.
 */
export async function buildBundle(root, platform) {
  const output = freshOutput(root, platform);
  const [script, map, bytecode, assets] = [
    'index.bundle',
    'index.map',
    'index.hbc',
    'assets',
  ].map(name => path.join(output, name));
  mkdirSync(assets);

  await runReactNative(root, [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${script}`,
    `--sourcemap-output=${map}`,
    `--assets-dest=${assets}`,
  ]);
  const hermesc = path.join(
    root,
    'node_modules/hermes-compiler/hermesc',
    HERMESC[process.platform],
  );
  await run(root, hermesc, [
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecode}`,
    script,
  ]);

  const sources = JSON.parse(readFileSync(map, 'utf8')).sources.map(source =>
    path.relative(root, path.resolve(root, source)).split(path.sep).join('/'),
  );
  return {bytecode, assets, sources};
}
