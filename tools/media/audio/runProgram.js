import {execFile} from 'node:child_process';

/**
 * Runs a program without a shell, with `input` as its standard input, and resolves to the bytes of
 * its standard output. It rejects with the program's own last words, and the code `ENOENT` if it is
 * not installed.
 */
export const runProgram = (program, args, input) =>
  new Promise((resolve, reject) => {
    const options = {encoding: 'buffer', maxBuffer: Infinity};
    const child = execFile(program, args, options, (error, stdout, stderr) => {
      if (!error) {
        resolve(stdout);
        return;
      }
      const {code, signal} = error;
      const reason = `${stderr}`.trim().split(/\r?\n/).slice(-2).join(' ');
      const message = `${program} failed (${signal ?? code}). ${reason}`.trim();
      reject(Object.assign(new Error(message), {code}));
    });
    // A program that stops reading has failed, and its exit says why.
    child.stdin.on('error', () => {}).end(input);
  });
