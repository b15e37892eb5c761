import {useCallback, useContext, useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {ScrollerContext} from '../../../components/layout/ScrollPage.jsx';
import {groupLines, rectanglesOf} from '../../../logic/selection/geometry.js';
import {useFills} from '../../../styles/theme.js';
import {SelectionContext, useCurrentSelection} from './selection.js';
import {WordBoxes} from './WordBoxes.jsx';

/** A block drawn word by word, so that what is hit-tested is what is seen. Unseen until it holds the selection. */
export function Cover({block, variant, highlights, drawnLines}) {
  const selection = useContext(SelectionContext);
  const scroller = useContext(ScrollerContext);
  const fills = useFills();
  const current = useCurrentSelection();
  const frame = useRef(null);
  const isShown = current?.block === block;

  const report = useCallback(
    boxes =>
      frame.current?.measureLayout(scroller.content.current, (x, y) =>
        selection.measured(block, {origin: {x, y}, lines: groupLines(boxes)}),
      ),
    [block, scroller, selection],
  );
  useEffect(() => () => selection.forget(block), [block, selection]);

  const washes = isShown
    ? [...highlights, {...current.range, color: 'selection'}]
    : [];

  return (
    <View
      ref={frame}
      aria-hidden
      collapsable={false}
      style={[
        StyleSheet.absoluteFill,
        styles.cover,
        !isShown && styles.unseen,
      ]}>
      {washes.flatMap((wash, index) =>
        rectanglesOf(current.lines, wash).map(({top, bottom, left, right}) => (
          <View
            key={`${index} ${top}`}
            testID={`dayReader.wash.${wash.color}`}
            style={[
              styles.wash,
              fills[wash.color],
              {top, left, width: right - left, height: bottom - top},
            ]}
          />
        )),
      )}
      <WordBoxes
        block={block}
        variant={variant}
        drawnLines={drawnLines}
        onMeasured={report}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {pointerEvents: 'none'},
  unseen: {opacity: 0},
  wash: {position: 'absolute'},
});
