const RETRY_MS = 2000;

/**
 * Sends writes to storage, and keeps each one until storage has taken it. `report` is given the
 * keys that are not stored yet, each as 'saving' or 'failed'.
 */
export function createWriteQueue(storage, report) {
  const waiting = new Map();
  const failed = new Set();
  const blockers = new Map();
  let sending = false;
  let retryTimer;

  function reportWaiting() {
    const status = key =>
      failed.has(key) || failed.has(blockers.get(key)) ? 'failed' : 'saving';
    report(
      Object.fromEntries(Array.from(waiting.keys(), key => [key, status(key)])),
    );
  }

  async function attempt(writes, operation) {
    try {
      await operation();
    } catch {
      writes.forEach(({key}) => failed.add(key));
      return;
    }
    for (const write of writes) {
      failed.delete(write.key);
      if (waiting.get(write.key) === write) {
        waiting.delete(write.key);
      }
    }
  }

  async function send() {
    if (sending) {
      return;
    }
    sending = true;
    clearTimeout(retryTimer);
    const tried = new Set();
    const isDue = write =>
      !tried.has(write) && !waiting.has(blockers.get(write.key));
    let due;
    while ((due = [...waiting.values()].filter(isDue)).length > 0) {
      due.forEach(write => tried.add(write));
      const removals = due.filter(write => write.text === null);
      await Promise.all([
        removals.length > 0 &&
          attempt(removals, () =>
            storage.multiRemove(removals.map(write => write.key)),
          ),
        ...due
          .filter(write => write.text !== null)
          .map(write =>
            attempt([write], () => storage.setItem(write.key, write.text)),
          ),
      ]);
      reportWaiting();
    }
    sending = false;
    if (waiting.size > 0) {
      retryTimer = setTimeout(send, RETRY_MS);
    }
  }

  return {
    send,
    find: key => waiting.get(key),
    /**
     * Each write is `{key, text, after}`. A null text removes the key. With `after`, nothing
     * touches the key until that other key is stored.
     */
    add(writes) {
      for (const write of writes) {
        waiting.set(write.key, write);
        if (write.after) {
          blockers.set(write.key, write.after);
        }
      }
      reportWaiting();
      send();
    },
  };
}
