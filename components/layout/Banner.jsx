import {View} from 'react-native';
import {RADIUS, SPACE} from '../../styles/metrics.js';
import {themedStyles} from '../../styles/theme.js';
import {BaseButton} from '../buttons/BaseButton.jsx';
import {Glyph} from '../text/Glyph.jsx';
import {Typeset} from '../text/Typeset.jsx';

/** A notice in the flow of a page. With `onPress` the whole of it is a button. */
export function Banner({icon, tone, title, detail, style, children, ...props}) {
  const styles = useStyles();
  const Frame = props.onPress ? BaseButton : View;
  return (
    <Frame {...props} style={[styles.banner, style]}>
      <Glyph name={icon} tone={tone} />
      <View style={styles.words}>
        <Typeset variant="label">{title}</Typeset>
        {detail && (
          <Typeset variant="detail" tone="softInk">
            {detail}
          </Typeset>
        )}
      </View>
      {props.onPress ? <Glyph name="chevron-right" /> : children}
    </Frame>
  );
}

const useStyles = themedStyles(palette => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: 10,
    borderRadius: RADIUS,
    backgroundColor: palette.well,
  },
  words: {flex: 1},
}));
