import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SPACE} from '../../styles/metrics.js';
import {themedStyles} from '../../styles/theme.js';
import {Typeset} from '../text/Typeset.jsx';

export function TopBar({leading, title, trailing}) {
  const styles = useStyles();
  const {top, left, right} = useSafeAreaInsets();
  const clearOfEdges = {
    paddingTop: top + SPACE.sm,
    paddingLeft: left + SPACE.sm,
    paddingRight: right + SPACE.md,
  };
  return (
    <View style={[styles.bar, clearOfEdges]}>
      {leading}
      <Typeset
        variant="bar"
        role="heading"
        aria-level={1}
        maxFontSizeMultiplier={1.4}
        style={styles.title}>
        {title}
      </Typeset>
      {trailing}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingBottom: SPACE.sm,
    backgroundColor: palette.topBar,
  },
  title: {flex: 1},
}));
