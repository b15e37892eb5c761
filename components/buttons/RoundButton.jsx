import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {TOUCH_TARGET} from '../../styles/metrics.js';
import {useFills} from '../../styles/theme.js';
import {Glyph} from '../text/Glyph.jsx';
import {BaseButton} from './BaseButton.jsx';
import {LOOKS} from './looks.js';

/** An icon alone; `label` is what a screen reader says. */
export const RoundButton = memo(
  ({icon, label, look = 'bare', size, style, ...props}) => {
    const {fill, tone} = LOOKS[look];
    return (
      <BaseButton
        aria-label={label}
        {...props}
        style={[styles.round, useFills()[fill], style]}>
        <Glyph name={icon} tone={tone} size={size} />
      </BaseButton>
    );
  },
);

const styles = StyleSheet.create({
  round: {alignItems: 'center', borderRadius: TOUCH_TARGET / 2},
});
