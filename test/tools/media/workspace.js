import fs from 'node:fs';
import {runCommand} from '../../../tools/media/command.js';
import {createWorkspace} from '../lessons/workspace.js';

const BYTES_PER_SECOND = 4000;

/** Stand-ins whose "sound" is their input, padded to a minute, so a test can read what was said. */
const PROGRAMS = {
  'espeak-ng': (args, script) => Buffer.from(script ?? ''),
  ffmpeg(args, input) {
    const file = args.find(arg => arg.startsWith('file:'))?.slice(5);
    const sound = `${file ? fs.readFileSync(file) : input}`;
    if (sound.includes('damaged')) {
      throw new Error('ffmpeg failed (1). Invalid data');
    }
    return Buffer.from(sound && sound.padEnd(60 * BYTES_PER_SECOND));
  },
};

/** A temporary project with one English week, and ways to run `npm run media` in it. */
export function createMediaWorkspace() {
  const workspace = createWorkspace();
  const {source, bible, at, read} = workspace;
  workspace.addQuarter('en/2027-01');

  async function run(args = [], {without = []} = {}) {
    const lines = [];
    const calls = [];
    const print = line => lines.push(line);
    const bibles = ['en', 'es'].map(language => `--bible=${language}=${bible}`);
    const code = await runCommand(['--source', source, ...bibles, ...args], {
      root: source,
      terminal: {log: print, error: print},
      async runProgram(name, ...rest) {
        calls.push(name);
        if (without.includes(name)) {
          throw Object.assign(new Error('spawn'), {code: 'ENOENT'});
        }
        return PROGRAMS[name](...rest);
      },
    });
    return {code, calls, output: lines.join('\n')};
  }

  return {
    ...workspace,
    run,
    exists: name => fs.existsSync(at(name)),
    entry: weekday =>
      JSON.parse(read('narration.json')).en[`2027-Q1-w01-d${weekday}`],
  };
}
