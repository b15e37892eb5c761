import {execFile} from 'node:child_process';
import {mkdirSync, rmSync} from 'node:fs';
import path from 'node:path';
import {promisify} from 'node:util';

export const PLATFORMS = ['android', 'ios'];

/** Resolves to what the program printed; a failure carries all of its output. */
export async function run(root, program, args) {
  try {
    const options = {cwd: root, maxBuffer: Infinity};
    return (await promisify(execFile)(program, args, options)).stdout;
  } catch (error) {
    throw new Error(`${error.message}\n${error.stdout}`.trim(), {cause: error});
  }
}

export const runReactNative = (root, args) =>
  run(root, process.execPath, ['node_modules/react-native/cli.js', ...args]);

/** An empty folder under build/, so that no check reads an earlier run's files. */
export function freshOutput(root, name) {
  const folder = path.join(root, 'build/release', name);
  rmSync(folder, {recursive: true, force: true});
  mkdirSync(folder, {recursive: true});
  return folder;
}
