let isSwitchedOff = false;

/** The browser's online state, and the panel's switch. Either fires the window's `online` and `offline`. */
export const network = {
  isOnline: () => navigator.onLine && !isSwitchedOff,
  setOffline(offline) {
    isSwitchedOff = offline;
    window.dispatchEvent(new Event(offline ? 'offline' : 'online'));
  },
};
