import {useContext} from 'react';
import {IncrementalList} from '../../components/layout/IncrementalList.jsx';
import {ScrollerContext} from '../../components/layout/ScrollPage.jsx';
import {countVisibleItems} from '../../logic/visibleItems.js';
import {useTextViewport} from '../lesson/useTextViewport.js';
import {Section} from './Section.jsx';

/**
 * Renders the `sections` in the viewport first, so that a long day opens as fast as a short one.
 * With `hasPendingScroll` all are rendered together, because the scroll target needs their heights.
 */
export function Sections({day, sections, hasPendingScroll, onSectionLayout}) {
  const viewport = useTextViewport();
  // scroller.viewport is 0 until the first layout.
  const height = useContext(ScrollerContext).viewport || viewport.height;
  const visibleCount = countVisibleItems(
    sections,
    {...viewport, height},
    blocks => blocks[0],
  );

  return (
    <IncrementalList
      resetKey={day.id}
      initialCount={hasPendingScroll ? sections.length : visibleCount}>
      {sections.map((blocks, index) => (
        <Section
          key={index}
          day={day}
          blocks={blocks}
          onLayout={event => onSectionLayout(index + 1, event)}
        />
      ))}
    </IncrementalList>
  );
}
