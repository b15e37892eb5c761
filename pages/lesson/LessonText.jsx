import {useContext} from 'react';
import {Text} from 'react-native';
import {Typeset} from '../../components/text/Typeset.jsx';
import {cutRuns} from '../../logic/textRuns.js';
import {themedStyles, useFills} from '../../styles/theme.js';
import {FONTS} from '../../styles/typography.js';
import {OpenVersesContext} from './VerseSheet.jsx';

/** A function that draws the runs of cutRuns. References answer to touch only where it is given `onLink`. */
export function useRunRenderer() {
  const styles = useStyles();
  const fills = useFills();
  return (runs, onLink) =>
    runs.map(({start, text, refId, emphasis, color}) =>
      refId || emphasis || color ? (
        <Text
          key={start}
          style={[styles[emphasis], refId && styles.link, fills[color]]}
          {...(refId &&
            onLink && {role: 'link', onPress: () => onLink(refId)})}>
          {text}
        </Text>
      ) : (
        text
      ),
    );
}

/** A block's text, or one `range` of it, with its links, emphasis and highlights. */
export function LessonText({block, highlights = [], range, onLink, ...props}) {
  const openVerses = useContext(OpenVersesContext);
  const renderRuns = useRunRenderer();
  return (
    <Typeset variant="reading" textBreakStrategy="simple" {...props}>
      {renderRuns(cutRuns(block, highlights, range), onLink ?? openVerses)}
    </Typeset>
  );
}

const useStyles = themedStyles(palette => ({
  link: {color: palette.link, textDecorationLine: 'underline'},
  italic: {fontFamily: FONTS.serifItalic},
  bold: {fontFamily: FONTS.serifBold},
}));
