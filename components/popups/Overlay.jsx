import {Modal, Pressable, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import {useFills} from '../../styles/theme.js';

const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];

/**
 * The frame of every popup: it dims the screen, holds a screen reader's focus, and asks to close
 * on a tap outside, Android's Back and VoiceOver's escape gesture.
 */
export function Overlay({label, onClose, scrimStyle, style, testID, children}) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      supportedOrientations={ORIENTATIONS}
      onRequestClose={onClose}>
      {/* On Android a modal is a window of its own, outside the app's gesture root. */}
      <GestureHandlerRootView
        onAccessibilityEscape={onClose}
        style={[styles.fill, style]}>
        <Animated.View
          style={[StyleSheet.absoluteFill, useFills().scrim, scrimStyle]}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            testID={`${testID}.backdrop`}
            onPress={onClose}
            style={styles.fill}
          />
        </Animated.View>
        {children}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({fill: {flex: 1}});
