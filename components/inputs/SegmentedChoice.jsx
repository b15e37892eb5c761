import {View} from 'react-native';
import {RADIUS, SPACE} from '../../styles/metrics.js';
import {themedStyles} from '../../styles/theme.js';
import {BaseButton} from '../buttons/BaseButton.jsx';
import {Typeset} from '../text/Typeset.jsx';

/** One of a few `options`, each `{value, label}`. They wrap when large text leaves no room. */
export function SegmentedChoice({label, options, value, onChange, testID}) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const checked = option.value === value;
        return (
          <BaseButton
            key={option.value}
            testID={`${testID}.${option.value}`}
            role="radio"
            aria-checked={checked}
            onPress={() => onChange(option.value)}
            style={[styles.segment, checked && styles.checked]}>
            <Typeset variant="label" tone={checked ? 'onAccent' : 'ink'}>
              {option.label}
            </Typeset>
          </BaseButton>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: RADIUS,
    backgroundColor: palette.well,
  },
  segment: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    paddingHorizontal: SPACE.sm,
    borderRadius: RADIUS - 2,
  },
  checked: {backgroundColor: palette.accent},
}));
