import {useContext, useRef, useState} from 'react';
import {TextInput} from 'react-native';
import {RADIUS, SPACE} from '../../styles/metrics.js';
import {themedStyles, usePalette, useScheme} from '../../styles/theme.js';
import {useTypeScale} from '../../styles/typography.js';
import {ScrollerContext} from '../layout/ScrollPage.jsx';

/** A text box that grows with its text, and that the ScrollPage around it keeps clear of the keyboard. */
export function GrowingField({label, value, onBlur, ...props}) {
  const styles = useStyles();
  const palette = usePalette();
  const scroller = useContext(ScrollerContext);
  const [focused, setFocused] = useState(false);
  const input = useRef(null);
  const field = useRef({input, text: value, caret: null}).current;
  field.text = value;

  return (
    <TextInput
      ref={input}
      multiline
      scrollEnabled={false}
      disableFullscreenUI
      aria-label={label}
      value={value}
      keyboardAppearance={useScheme()}
      placeholderTextColor={palette.softInk}
      cursorColor={palette.accent}
      textAlignVertical="top"
      onSelectionChange={event => {
        field.caret = event.nativeEvent.selection.end;
      }}
      onLayout={scroller.revealField}
      onFocus={() => {
        setFocused(true);
        scroller.followField(field);
      }}
      onBlur={() => {
        setFocused(false);
        scroller.releaseField(field);
        onBlur();
      }}
      style={[useTypeScale().answer, styles.field, focused && styles.focused]}
      {...props}
    />
  );
}

const useStyles = themedStyles(palette => ({
  field: {
    minHeight: 72,
    paddingHorizontal: SPACE.md,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.md,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: palette.line,
    backgroundColor: palette.field,
    color: palette.ink,
  },
  focused: {
    borderColor: palette.accent,
    outlineColor: palette.accent,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
}));
