import {StyleSheet, View} from 'react-native';
import {RoundButton} from '../buttons/RoundButton.jsx';
import {Typeset} from '../text/Typeset.jsx';

/** A title between two arrows. `previous` and `next` are each `{label, disabled, onPress}`. */
export function PagerHeader({eyebrow, title, previous, next, testID}) {
  return (
    <View style={styles.row}>
      <RoundButton
        icon="chevron-left"
        size={28}
        testID={`${testID}.previous`}
        {...previous}
      />
      <View style={styles.middle} aria-live="polite">
        <Typeset
          variant="eyebrow"
          tone="link"
          testID={`${testID}.date`}
          style={styles.centred}>
          {eyebrow}
        </Typeset>
        <Typeset
          variant="readingTitle"
          role="heading"
          maxFontSizeMultiplier={1.4}
          testID={`${testID}.title`}
          style={styles.centred}>
          {title}
        </Typeset>
      </View>
      <RoundButton
        icon="chevron-right"
        size={28}
        testID={`${testID}.next`}
        {...next}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', marginHorizontal: -12},
  middle: {flex: 1},
  centred: {textAlign: 'center'},
});
