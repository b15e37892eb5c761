import {createContext} from 'react';
import {StyleSheet, View} from 'react-native';
import {ScrollView} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {COLUMN, GUTTER, SPACE} from '../../styles/metrics.js';

export const ScrollerContext = createContext(null);

/** Padding that keeps scrolling content clear of the home bar and of a notch at the side. */
export function useContentInsets() {
  const {bottom, left, right} = useSafeAreaInsets();
  return {
    paddingBottom: bottom + SPACE.md,
    paddingLeft: left,
    paddingRight: right,
  };
}

/** A scrolling column. `scroller` comes from useScroller; without `style` it is laid out for cards. */
export function ScrollPage({
  scroller,
  style = styles.cards,
  children,
  ...props
}) {
  return (
    <ScrollView
      ref={scroller.view}
      onScroll={scroller.onScroll}
      onLayout={scroller.onLayout}
      scrollEventThrottle={16}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useContentInsets()}
      {...props}>
      <View
        ref={scroller.content}
        collapsable={false}
        style={[styles.column, style]}>
        <ScrollerContext value={scroller}>{children}</ScrollerContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  column: COLUMN,
  cards: {padding: GUTTER, gap: 10},
});
