export const FORMAT_KEY = 'format';

/**
 * The steps from each stored format to the next: the first takes format 1 to format 2. A step is
 * `async storage => {}`, and must be safe to run again after being cut short.
 */
export const MIGRATIONS = [];

export class NewerFormatError extends Error {}

/** Brings storage up to this version's format and returns that format. A failed step rejects. */
export async function migrate(storage, storedFormat, steps) {
  const current = steps.length + 1;
  if (storedFormat > current) {
    throw new NewerFormatError(
      `Format ${storedFormat} is newer than ${current}`,
    );
  }
  for (let format = storedFormat; format < current; format++) {
    await steps[format - 1](storage);
    await storage.setItem(FORMAT_KEY, String(format + 1));
  }
  return current;
}
