import {Fragment, memo, useRef} from 'react';
import {PixelRatio, StyleSheet, View} from 'react-native';
import {Typeset} from '../../../components/text/Typeset.jsx';
import {planRows} from '../../../logic/selection/wordBoxes.js';
import {cutRuns} from '../../../logic/textRuns.js';
import {SERIF_SPACE, useTypeScale} from '../../../styles/typography.js';
import {useRunRenderer} from '../../lesson/LessonText.jsx';

// A plain space at the end of a text has no width.
const keepSpaces = run => ({...run, text: run.text.replaceAll(' ', '\u00a0')});

/** Lays a block out as one text per word, and reports where the words are once all are measured. */
export const WordBoxes = memo(({block, variant, drawnLines, onMeasured}) => {
  const renderRuns = useRunRenderer();
  const space =
    useTypeScale()[variant].fontSize * PixelRatio.getFontScale() * SERIF_SPACE;
  const rows = planRows(block.text, drawnLines.current);
  const boxes = rows.flatMap(row => row.boxes);
  const measured = useRef(new Map()).current;

  function renderBox({start, end, gap}, rowTop) {
    const spaces = gap.startsWith(' ') ? 1 : 0;
    function onLayout({nativeEvent: {layout}}) {
      measured.set(start, {
        start,
        end,
        left: layout.x,
        right: layout.x + layout.width - spaces * space,
        top: rowTop + layout.y,
        bottom: rowTop + layout.y + layout.height,
      });
      if (measured.size === boxes.length) {
        onMeasured(boxes.map(box => measured.get(box.start)));
      }
    }
    return (
      <Fragment key={start}>
        <Typeset variant={variant} onLayout={onLayout}>
          {renderRuns(
            cutRuns(block, [], {start, end: end + spaces}).map(keepSpaces),
          )}
        </Typeset>
        {gap.includes('\n') && <View style={styles.lineBreak} />}
      </Fragment>
    );
  }

  return rows.map(row => (
    <View
      key={row.top}
      style={[
        styles.row,
        row.wraps && styles.wrapping,
        {top: row.top, right: -space},
      ]}>
      {row.boxes.map(box => renderBox(box, row.top))}
    </View>
  ));
});

const styles = StyleSheet.create({
  row: {position: 'absolute', left: 0, flexDirection: 'row'},
  wrapping: {flexWrap: 'wrap'},
  lineBreak: {width: '100%'},
});
