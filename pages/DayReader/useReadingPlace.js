import {useEffect, useLayoutEffect, useRef, useState} from 'react';
import {useRuntime} from '../../data/hooks.js';
import {savePlace, selectPlaceIn} from '../../data/state/placeSlice.js';
import {SPACE} from '../../styles/metrics.js';
import {createPlaceKeeper} from './placeKeeper.js';

/**
 * Opens the page at `target` or where today's reading was left, starts each other day at its top,
 * and stores the place. The header is section 0 of the page; `sections` follow it.
 */
export function useReadingPlace({day, sections, scroller, target}) {
  const {store, pendingEdits, today} = useRuntime();

  const [keeper] = useState(() => {
    const created = createPlaceKeeper(scroller);
    const start = target ?? selectPlaceIn(store.getState(), day);
    const index =
      1 +
      sections.findIndex(blocks =>
        blocks.some(block => block.id === start?.blockId),
      );
    if (index > 0) {
      created.hold(
        {index, fraction: start.fraction ?? 0},
        target ? SPACE.xxl : 0,
      );
    }
    return created;
  });

  const shown = useRef(day);
  useLayoutEffect(() => {
    const before = shown.current;
    shown.current = day;
    if (before.id !== day.id) {
      keeper.release();
      if (scroller.offset !== 0) {
        scroller.scrollTo(0);
      }
    } else if (before !== day) {
      keeper.holdTop();
    }
  }, [day, keeper, scroller]);

  useEffect(
    () =>
      scroller.subscribe(() => {
        const {index, fraction} = keeper.noteScroll();
        if (day.date === today()) {
          const blockId = sections[index - 1]?.[0].id ?? '';
          pendingEdits.schedule('place', () =>
            store.dispatch(savePlace(day, {blockId, fraction})),
          );
        }
      }),
    [day, keeper, pendingEdits, scroller, sections, store, today],
  );

  return keeper;
}
