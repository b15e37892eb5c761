import {StyleSheet} from 'react-native';
import {RADIUS, SPACE} from '../../styles/metrics.js';
import {useFills} from '../../styles/theme.js';
import {Glyph} from '../text/Glyph.jsx';
import {Typeset} from '../text/Typeset.jsx';
import {BaseButton} from './BaseButton.jsx';
import {LOOKS} from './looks.js';

export function LabelButton({icon, label, look = 'quiet', style, ...props}) {
  const {fill, tone} = LOOKS[look];
  return (
    <BaseButton {...props} style={[styles.button, useFills()[fill], style]}>
      {icon && <Glyph name={icon} tone={tone} size={22} />}
      <Typeset variant="label" tone={tone} style={styles.label}>
        {label}
      </Typeset>
    </BaseButton>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS,
  },
  label: {flexShrink: 1},
});
