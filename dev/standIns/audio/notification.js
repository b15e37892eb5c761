const watchers = new Set();
let shown = null;
let listener;

/** What the system's media notification would show, and the way back from its buttons to the app. */
export const notification = {
  read: () => shown,
  show(content) {
    shown = content;
    watchers.forEach(watcher => watcher());
  },
  subscribe(watcher) {
    watchers.add(watcher);
    return () => watchers.delete(watcher);
  },
  onRemote(handler) {
    listener = handler;
  },
  send: command => listener(command),
};
