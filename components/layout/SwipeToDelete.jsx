import {useState} from 'react';
import {View} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import {RADIUS} from '../../styles/metrics.js';
import {themedStyles} from '../../styles/theme.js';
import {BaseButton} from '../buttons/BaseButton.jsx';
import {Glyph} from '../text/Glyph.jsx';
import {Typeset} from '../text/Typeset.jsx';

/** A row that slides left to uncover a Delete button. */
export function SwipeToDelete({label, onDelete, testID, children}) {
  const styles = useStyles();
  const [uncovered, setUncovered] = useState(false);

  const renderAction = (_progress, _drag, row) => (
    <View style={styles.slot}>
      {uncovered && (
        <BaseButton
          testID={`${testID}.swipeDelete`}
          style={styles.action}
          onPress={() => {
            row.close();
            onDelete();
          }}>
          <Glyph name="trash-can-outline" tone="onDanger" />
          <Typeset variant="label" tone="onDanger" maxFontSizeMultiplier={1.2}>
            {label}
          </Typeset>
        </BaseButton>
      )}
    </View>
  );

  return (
    <Swipeable
      overshootRight={false}
      containerStyle={styles.row}
      onSwipeableOpenStartDrag={() => setUncovered(true)}
      onSwipeableClose={() => setUncovered(false)}
      renderRightActions={renderAction}>
      {children}
    </Swipeable>
  );
}

const useStyles = themedStyles(palette => ({
  row: {overflow: 'visible'},
  slot: {width: 98, paddingLeft: 10},
  action: {
    flex: 1,
    alignItems: 'center',
    borderRadius: RADIUS,
    backgroundColor: palette.danger,
  },
}));
