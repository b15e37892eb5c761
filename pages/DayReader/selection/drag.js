const EDGE = 56;
const SCROLL_STEP = 8;
const TICK_MS = 16;
const STILL = 12;

/**
 * Carries a point of a block along with a finger. Near the top or bottom of the reading area the
 * page scrolls, for as long as there is more of the block to uncover.
 */
export function startDrag({point, touch: first, scroller, layout, onMove}) {
  const firstOffset = scroller.offset;
  let latest = first;

  const carried = () => ({
    x: point.x + latest.absoluteX - first.absoluteX,
    y:
      point.y +
      latest.absoluteY -
      first.absoluteY +
      scroller.offset -
      firstOffset,
  });

  function edgeDirection({origin, lines}) {
    const top = origin.y - scroller.offset;
    const y = top + carried().y;
    const lowEdge = scroller.viewport - EDGE;
    if (y > lowEdge && top + lines.at(-1).bottom > lowEdge) {
      return 1;
    }
    return y < EDGE && top < EDGE ? -1 : 0;
  }

  const timer = setInterval(() => {
    const hasMoved = Math.abs(latest.absoluteY - first.absoluteY) > STILL;
    const direction = hasMoved && layout() ? edgeDirection(layout()) : 0;
    if (direction !== 0) {
      scroller.scrollTo(scroller.offset + direction * SCROLL_STEP);
      onMove(carried());
    }
  }, TICK_MS);

  return {
    move(touch) {
      latest = touch;
      onMove(carried());
    },
    stop: () => clearInterval(timer),
  };
}
