import {useMemo, useSyncExternalStore} from 'react';
import {StyleSheet, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {ScrollPage} from '../../components/layout/ScrollPage.jsx';
import {SPACE} from '../../styles/metrics.js';
import {TextSizeContext} from '../../styles/typography.js';
import {Handles} from './selection/Handles.jsx';
import {HighlightToolbar} from './selection/HighlightToolbar.jsx';
import {SelectionContext} from './selection/selection.js';
import {usePinchToResize} from './usePinchToResize.js';

/** The scrolling page, with what fingers can do to all of it: pinch, select, and tap to deselect. */
export function ReadingArea({day, scroller, place, selection, children}) {
  const {pinch, textSize, isPinching} = usePinchToResize({
    scroller,
    place,
    onStart: selection.clear,
  });
  const isAtRest = useSyncExternalStore(
    selection.subscribe,
    selection.isAtRest,
  );

  const gestures = useMemo(
    () =>
      Gesture.Simultaneous(
        pinch,
        // A recognised tap takes the touch from links and buttons, so it runs only when needed.
        Gesture.Tap()
          .enabled(isAtRest)
          .maxDistance(10)
          .runOnJS(true)
          .onStart(selection.clear),
      ),
    [isAtRest, pinch, selection],
  );

  return (
    <SelectionContext value={selection}>
      <View style={styles.fill}>
        <GestureDetector gesture={gestures} touchAction="pan-y">
          <View collapsable={false} style={styles.fill}>
            <ScrollPage
              testID="dayReader.scroll"
              scroller={scroller}
              scrollEnabled={!isPinching}
              onContentSizeChange={place.restore}
              style={styles.column}>
              <TextSizeContext value={textSize}>{children}</TextSizeContext>
              <Handles />
            </ScrollPage>
          </View>
        </GestureDetector>
        {isAtRest && <HighlightToolbar day={day} scroller={scroller} />}
      </View>
    </SelectionContext>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  column: {paddingHorizontal: SPACE.xl, paddingBottom: SPACE.xxl},
});
