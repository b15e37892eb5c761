import {fileURLToPath} from 'node:url';
import {runCommand} from './command.js';

const root = fileURLToPath(new URL('../..', import.meta.url));

process.exitCode = await runCommand(process.argv.slice(2), root, console);
