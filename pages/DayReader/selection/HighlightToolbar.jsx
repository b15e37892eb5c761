import {useContext, useEffect, useSyncExternalStore} from 'react';
import {View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {useDispatch} from 'react-redux';
import {BaseButton} from '../../../components/buttons/BaseButton.jsx';
import {Glyph} from '../../../components/text/Glyph.jsx';
import {Typeset} from '../../../components/text/Typeset.jsx';
import {usePhrases, useRuntime} from '../../../data/hooks.js';
import {
  addHighlight,
  removeHighlights,
} from '../../../data/state/studyActions.js';
import {HIGHLIGHT_COLORS} from '../../../logic/highlights/paint.js';
import {toolbarTop} from '../../../logic/selection/toolbarTop.js';
import {SPACE} from '../../../styles/metrics.js';
import {themedStyles, useFills} from '../../../styles/theme.js';
import {HANDLE_DROP} from './Handles.jsx';
import {SelectionContext, useCurrentSelection} from './selection.js';

const HEIGHT = 54;
const NARROW_SCREEN = 360;

export function HighlightToolbar({day, scroller}) {
  const styles = useStyles();
  const fills = useFills();
  const {t} = usePhrases();
  const dispatch = useDispatch();
  const {onBackButton} = useRuntime();
  const selection = useContext(SelectionContext);
  const {block, range, origin, first, last} = useCurrentSelection();
  const hasRoom = useSafeAreaFrame().width >= NARROW_SCREEN;

  const top = useSyncExternalStore(scroller.subscribe, () => {
    const y = origin.y - scroller.offset;
    return toolbarTop(
      {top: y + first.top, bottom: y + last.bottom + HANDLE_DROP},
      scroller.viewport,
      HEIGHT,
    );
  });
  useEffect(() => onBackButton(selection.clear), [onBackButton, selection]);

  function apply(action) {
    dispatch(action);
    selection.clear();
  }

  return (
    <View
      role="toolbar"
      aria-label={t('highlight.toolbar')}
      testID="dayReader.toolbar"
      style={[styles.toolbar, {top}]}>
      {HIGHLIGHT_COLORS.map(color => (
        <BaseButton
          key={color}
          testID={`dayReader.toolbar.${color}`}
          aria-label={t(`highlight.${color}`)}
          onPress={() => apply(addHighlight(day, block, range, color))}>
          <View style={[styles.swatch, fills[color]]} />
        </BaseButton>
      ))}
      <View style={styles.divider} />
      <BaseButton
        testID="dayReader.toolbar.remove"
        onPress={() => apply(removeHighlights(day, block, range))}
        style={styles.remove}>
        {hasRoom && <Glyph name="eraser" size={22} />}
        <Typeset variant="label" tone="link" maxFontSizeMultiplier={1.2}>
          {t('highlight.remove')}
        </Typeset>
      </BaseButton>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  toolbar: {
    position: 'absolute',
    alignSelf: 'center',
    height: HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.xs,
    borderWidth: 1,
    borderColor: palette.line,
    borderRadius: 14,
    backgroundColor: palette.field,
    boxShadow: `0 4px 14px ${palette.shadow}`,
  },
  swatch: {
    alignSelf: 'center',
    width: 34,
    height: 34,
    borderWidth: 1,
    borderRadius: 17,
    borderColor: palette.line,
  },
  divider: {
    width: 1,
    height: 32,
    marginLeft: SPACE.xs,
    backgroundColor: palette.line,
  },
  remove: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACE.md,
  },
}));
