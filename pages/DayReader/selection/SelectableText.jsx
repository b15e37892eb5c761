import {memo, useContext, useRef, useSyncExternalStore} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {shallowEqual, useSelector} from 'react-redux';
import {selectHighlights} from '../../../data/state/studySelectors.js';
import {LessonText} from '../../lesson/LessonText.jsx';
import {OpenVersesContext} from '../../lesson/VerseSheet.jsx';
import {Cover} from './Cover.jsx';
import {SelectionContext} from './selection.js';
import {useHighlightActions} from './useHighlightActions.js';
import {useLongPress} from './useLongPress.js';

/**
 * A block's text, which can be selected and highlighted. React Native reports no selection range,
 * so while a block is pressed a Cover of measurable words stands in for it.
 */
export const SelectableText = memo(({day, block, variant, style}) => {
  const selection = useContext(SelectionContext);
  const openVerses = useContext(OpenVersesContext);
  const highlights = useSelector(
    state =>
      selectHighlights(state, day).filter(({blockId}) => blockId === block.id),
    shallowEqual,
  );
  const actions = useHighlightActions(day, block, highlights.length > 0);
  const {gesture, isLingering} = useLongPress(selection, block);
  const isPressed = useSyncExternalStore(selection.subscribe, () =>
    selection.isIn(block),
  );
  const isCovered = useSyncExternalStore(
    selection.subscribe,
    () => selection.current()?.block === block,
  );
  const drawnLines = useRef(null);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={style}>
        <LessonText
          testID={`dayReader.block.${block.id}`}
          role={block.type === 'heading' ? 'heading' : undefined}
          block={block}
          highlights={highlights}
          variant={variant}
          style={isCovered && styles.covered}
          onLink={refId => selection.isIn(block) || openVerses(refId)}
          onTextLayout={event => {
            drawnLines.current = event.nativeEvent.lines;
          }}
          {...actions}
        />
        {(isLingering || isPressed) && (
          <Cover
            key={block.id}
            block={block}
            variant={variant}
            highlights={highlights}
            drawnLines={drawnLines}
          />
        )}
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({covered: {opacity: 0}});
