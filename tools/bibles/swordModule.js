import {spawnSync} from 'node:child_process';
import {BOOKS} from '../lessons/books.js';

const ENTRY = /^\$\$\$(.+) ([1-9]\d*:[1-9]\d*)\n(.*)/gm;

/** The whole of an installed SWORD module, as mod2imp prints it. */
export function dumpModule({module, debianPackage}) {
  const {error, status, stdout, stderr} = spawnSync('mod2imp', [module], {
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (error?.code === 'ENOENT') {
    throw new Error(
      "The program mod2imp was not found. Install Debian's libsword-utils.",
    );
  }
  if (error) {
    throw error;
  }
  if (status !== 0) {
    const [reason] = stderr.trim().split('\n');
    throw new Error(
      `The module ${module} could not be read (${reason}). Install Debian's ${debianPackage}.`,
    );
  }
  return stdout;
}

/**
 * A dump's verses as {key: 'GEN 1:1', markup}. Chapter and verse 0 hold only
 * headings. SWORD has its own book names, so books are known by their order.
 */
export function readEntries(dump) {
  const entries = [...dump.matchAll(ENTRY)];
  const names = [...new Set(entries.map(([, name]) => name))];
  if (names.length !== BOOKS.length) {
    throw new Error(
      `The module has ${names.length} books, not ${BOOKS.length}.`,
    );
  }
  return entries.map(([, name, place, markup]) => ({
    key: `${BOOKS[names.indexOf(name)].code} ${place}`,
    markup,
  }));
}
