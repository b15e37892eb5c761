const STEPS = 8;
const HOLD_MS = 650;

const pause = ms => new Promise(resolve => setTimeout(resolve, ms));

const between = (from, to, share) => ({
  x: from.x + (to.x - from.x) * share,
  y: from.y + (to.y - from.y) * share,
});

export async function centreOf(locator) {
  const {x, y, width, height} = await locator.boundingBox();
  return {x: x + width / 2, y: y + height / 2};
}

/** Real touch events, sent through Chromium's DevTools protocol. */
export async function createFingers(page) {
  const session = await page.context().newCDPSession(page);
  const send = (type, points) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map((point, id) => ({...point, id})),
    });

  async function glide(from, to) {
    for (let step = 1; step <= STEPS; step++) {
      await send(
        'touchMove',
        from.map((point, i) => between(point, to[i], step / STEPS)),
      );
      await pause(16);
    }
    // Chromium swallows the tap that follows a fling, so the fingers come to rest.
    await pause(120);
  }

  /** Puts fingers down, moves them, runs `whileDown` and lifts them. */
  async function gesture(from, to, {hold = 0, whileDown} = {}) {
    await send('touchStart', from);
    await pause(hold);
    if (to) {
      await glide(from, to);
    }
    await whileDown?.();
    await send('touchEnd', []);
  }

  return {
    tap: point => gesture([point]),
    drag: (from, to, whileDown) => gesture([from], [to], {whileDown}),
    longPress: (from, to, whileDown) =>
      gesture([from], to && [to], {hold: HOLD_MS, whileDown}),
    pinch({x, y}, fromGap, toGap, whileDown) {
      const pair = gap => [
        {x: x - gap / 2, y},
        {x: x + gap / 2, y},
      ];
      return gesture(pair(fromGap), pair(toGap), {whileDown});
    },
  };
}
