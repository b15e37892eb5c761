import uuid from 'react-native-uuid';
import {integer, is, min} from 'superstruct';
import {FORMAT_KEY, migrate, MIGRATIONS} from './migrations.js';
import {createWriteQueue} from './writeQueue.js';

export const DAMAGED = 'damaged/';

function decode(text, shape) {
  try {
    const value = JSON.parse(text);
    return is(value, shape) ? value : undefined;
  } catch {
    return undefined;
  }
}

/** JSON records in AsyncStorage. Until `open` has succeeded, reads reject and nothing is written. */
export function createRecordStore(
  storage,
  {onUnsaved, onDamaged, migrations = MIGRATIONS},
) {
  const queue = createWriteQueue(storage, onUnsaved);
  let keys = null;

  function enqueue(writes) {
    if (keys) {
      writes.forEach(({key, text}) =>
        text === null ? keys.delete(key) : keys.add(key),
      );
      queue.add(writes);
    }
  }

  function setAside(key, text) {
    const copy = `${DAMAGED}${key}/${uuid.v4()}`;
    enqueue([
      {key: copy, text},
      {key, text: null, after: copy},
    ]);
    onDamaged(key);
  }

  const records = {
    async open() {
      const [storedKeys, formatText] = await Promise.all([
        storage.getAllKeys(),
        storage.getItem(FORMAT_KEY),
      ]);
      const storedFormat = decode(formatText, min(integer(), 1));
      const format = await migrate(storage, storedFormat ?? 1, migrations);
      keys = new Set(
        format > (storedFormat ?? 1) ? await storage.getAllKeys() : storedKeys,
      );
      if (!storedFormat) {
        records.write(FORMAT_KEY, format);
      }
    },

    /** The keys that begin with any of the prefixes. */
    keys: (...prefixes) =>
      [...(keys ?? [])].filter(key =>
        prefixes.some(prefix => key.startsWith(prefix)),
      ),

    /** The records under `wanted` that exist. One that does not fit `shape` is set aside. */
    async readAll(wanted, shape) {
      if (!keys) {
        throw new Error('Storage is not open');
      }
      const present = wanted.filter(key => keys.has(key));
      const unsaved = new Map(present.map(key => [key, queue.find(key)]));
      const stored = present.length > 0 ? await storage.multiGet(present) : [];
      return stored.flatMap(([key, storedText]) => {
        const text = (queue.find(key) ?? unsaved.get(key))?.text ?? storedText;
        if (!keys.has(key) || typeof text !== 'string') {
          return [];
        }
        const value = decode(text, shape);
        if (value === undefined) {
          setAside(key, text);
          return [];
        }
        return [value];
      });
    },

    read: async (key, shape) => (await records.readAll([key], shape))[0],
    write: (key, value) => enqueue([{key, text: JSON.stringify(value)}]),
    remove: unwanted => enqueue(unwanted.map(key => ({key, text: null}))),
    retryWrites: queue.send,
  };
  return records;
}
