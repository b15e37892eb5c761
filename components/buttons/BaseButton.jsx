import {Pressable, StyleSheet} from 'react-native';
import {TOUCH_TARGET} from '../../styles/metrics.js';

/** Everything that can be tapped: at least a thumb in size, and dimmed while pressed. */
export function BaseButton({style, disabled, ...props}) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...props}
      style={({pressed}) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    justifyContent: 'center',
  },
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.3},
});
