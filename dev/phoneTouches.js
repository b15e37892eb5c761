const HELD_MS = 400;

/** Stops Chromium from taking a pinch, or a drag after a long press, for a scroll or a menu. */
export function imitatePhoneTouches() {
  let downAt = 0;
  let wasHeld = null;

  document.addEventListener('touchstart', event => {
    downAt = event.timeStamp;
    wasHeld = null;
  });
  document.addEventListener(
    'touchmove',
    event => {
      wasHeld ??= event.timeStamp - downAt >= HELD_MS;
      if (event.cancelable && (wasHeld || event.touches.length > 1)) {
        event.preventDefault();
      }
    },
    {passive: false},
  );
  document.addEventListener('contextmenu', event => {
    if (event.pointerType === 'touch' && !event.target.closest('textarea')) {
      event.preventDefault();
    }
  });
}
