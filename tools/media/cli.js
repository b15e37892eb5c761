import {fileURLToPath} from 'node:url';
import {runProgram} from './audio/runProgram.js';
import {runCommand} from './command.js';

const root = fileURLToPath(new URL('../..', import.meta.url));

process.exitCode = await runCommand(process.argv.slice(2), {
  root,
  terminal: console,
  runProgram,
});
