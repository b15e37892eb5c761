import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import {
  Gesture,
  GestureDetector,
  ScrollView,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {scheduleOnRN} from 'react-native-worklets';
import {useFills} from '../../styles/theme.js';
import {Overlay} from './Overlay.jsx';

const WIDTH = 310;
const SLIDE = {duration: 200};
const CLOSING_DRAG = -70;
const CLOSING_FLICK = -500;

/** A panel that slides in from the left and can be swiped away. */
export function SidePanel({label, onClosed, testID, children}) {
  const width = WIDTH + useSafeAreaInsets().left;
  const shown = useSharedValue(0);

  useEffect(() => {
    shown.set(withTiming(1, SLIDE));
  }, [shown]);

  const close = () =>
    shown.set(
      withTiming(0, SLIDE, finished => finished && scheduleOnRN(onClosed)),
    );

  const swipe = Gesture.Pan()
    .activeOffsetX([-10, 10])
    .runOnJS(true)
    .onUpdate(({translationX}) =>
      shown.set(1 + Math.min(0, translationX) / width),
    )
    .onEnd(({translationX, velocityX}) =>
      translationX < CLOSING_DRAG || velocityX < CLOSING_FLICK
        ? close()
        : shown.set(withTiming(1, SLIDE)),
    );

  const fade = useAnimatedStyle(() => ({opacity: shown.get()}));
  const slide = useAnimatedStyle(() => ({
    transform: [{translateX: (shown.get() - 1) * width}],
  }));

  return (
    <Overlay label={label} onClose={close} scrimStyle={fade} testID={testID}>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View
          testID={testID}
          style={[styles.panel, useFills().card, {width}, slide]}>
          <ScrollView bounces={false} touchAction="pan-y">
            {children(close)}
          </ScrollView>
        </Animated.View>
      </GestureDetector>
    </Overlay>
  );
}

const styles = StyleSheet.create({panel: {flex: 1, maxWidth: '85%'}});
