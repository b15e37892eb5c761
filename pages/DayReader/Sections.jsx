import {useContext} from 'react';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {IncrementalList} from '../../components/layout/IncrementalList.jsx';
import {ScrollerContext} from '../../components/layout/ScrollPage.jsx';
import {countVisibleSections} from '../../logic/visibleSections.js';
import {COLUMN, SPACE} from '../../styles/metrics.js';
import {TextSizeContext} from '../../styles/typography.js';
import {Section} from './Section.jsx';

/**
 * Renders the `sections` in the viewport first, so that a long day opens as fast as a short one.
 * With `hasPendingScroll` all are rendered together, because the scroll target needs their heights.
 */
export function Sections({day, sections, hasPendingScroll, onSectionLayout}) {
  const frame = useSafeAreaFrame();
  const scroller = useContext(ScrollerContext);
  const visibleCount = countVisibleSections(sections, {
    width: Math.min(frame.width, COLUMN.maxWidth) - 2 * SPACE.xl,
    // scroller.viewport is 0 until the first layout.
    height: scroller.viewport || frame.height,
    fontSize: useContext(TextSizeContext),
  });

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
