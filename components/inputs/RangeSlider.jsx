import Slider from '@react-native-community/slider';
import {useRef} from 'react';
import {StyleSheet} from 'react-native';
import {TOUCH_TARGET} from '../../styles/metrics.js';
import {usePalette} from '../../styles/theme.js';

/**
 * A slider over whole numbers. `onDrag` follows the finger and gets null when it lifts; `onChange`
 * gets the value that was settled on. `valueText` is how a screen reader says the value.
 */
export function RangeSlider({
  label,
  min,
  max,
  value,
  valueText,
  onDrag,
  onChange,
  ...props
}) {
  const palette = usePalette();
  const isDragging = useRef(false);
  return (
    <Slider
      accessibilityLabel={label}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={value}
      aria-valuetext={valueText}
      minimumValue={min}
      maximumValue={max}
      step={1}
      value={value}
      onSlidingStart={() => {
        isDragging.current = true;
      }}
      // A screen reader changes the value with no drag around it.
      onValueChange={moved =>
        isDragging.current ? onDrag(moved) : onChange(moved)
      }
      onSlidingComplete={settled => {
        isDragging.current = false;
        onChange(settled);
        onDrag(null);
      }}
      minimumTrackTintColor={palette.accent}
      maximumTrackTintColor={palette.line}
      thumbTintColor={palette.accent}
      style={styles.slider}
      {...props}
    />
  );
}

const styles = StyleSheet.create({slider: {height: TOUCH_TARGET}});
