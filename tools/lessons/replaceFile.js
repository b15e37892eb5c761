import {randomUUID} from 'node:crypto';
import {mkdirSync, renameSync, rmSync, statSync, writeFileSync} from 'node:fs';
import path from 'node:path';

/**
 * Writes a file so that no reader, and no other build, ever sees half of it.
 * Returns the stats of what it wrote, which another build may already have replaced.
 */
export function replaceFile(file, text) {
  mkdirSync(path.dirname(file), {recursive: true});
  const draft = `${file}.${randomUUID()}.tmp`;
  try {
    writeFileSync(draft, text);
    const stats = statSync(draft);
    renameSync(draft, file);
    return stats;
  } finally {
    rmSync(draft, {force: true});
  }
}
