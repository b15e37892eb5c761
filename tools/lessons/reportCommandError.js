import {UsageError} from './options.js';

/** Prints a usage error or a file system error to `terminal`. Rethrows any other `error`. */
export function reportCommandError(error, usage, terminal) {
  if (error instanceof UsageError) {
    terminal.error(`${error.message}\n\n${usage}`);
  } else if (error.syscall) {
    terminal.error(`File system error: ${error.message}`);
  } else {
    throw error;
  }
}
