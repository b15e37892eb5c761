const AUTOSAVE_MS = 500;

/** Saves that wait for a pause in typing. Each is kept by id, so that one box never displaces another. */
export function createPendingEdits() {
  const pending = new Map();

  function take(id) {
    const edit = pending.get(id);
    clearTimeout(edit?.timer);
    pending.delete(id);
    return edit;
  }
  const flush = id => take(id)?.save();

  return {
    schedule(id, save) {
      take(id);
      pending.set(id, {save, timer: setTimeout(() => flush(id), AUTOSAVE_MS)});
    },
    flush,
    flushAll: () => [...pending.keys()].forEach(flush),
  };
}
